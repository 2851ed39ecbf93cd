import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { Button } from '../../components/Button';
import { OptionRow } from '../../components/OptionRow';
import { PartyDot } from '../../components/PartyDot';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../constants/theme';

/** Each change applies at once. `matchCount` is the number of rows behind the sheet. */
export function FilterSheet({ isVisible, onClose, table, view, matchCount, onChange }) {
  const { parties, isFullYearOnly } = view;

  function toggleParty(party) {
    const otherParties = parties.filter((name) => name !== party);
    onChange({ parties: parties.includes(party) ? otherParties : [...parties, party] });
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        label="Reset"
        isDisabled={parties.length === 0 && !isFullYearOnly}
        onPress={() => onChange({ parties: [], isFullYearOnly: false })}
      />
      <Button
        label={`Show ${formatQuantity(matchCount, 'MP')}`}
        onPress={onClose}
        style={styles.showButton}
      />
    </View>
  );

  return (
    <Sheet title="Filter MPs" isVisible={isVisible} onClose={onClose} footer={footer}>
      <OptionRow
        role="checkbox"
        title="Full-year MPs only"
        description={`Leave out those who sat for part of ${table.yearId}`}
        isSelected={isFullYearOnly}
        onPress={() => onChange({ isFullYearOnly: !isFullYearOnly })}
      />
      <SectionTitle title="Party" />
      {table.parties.map(({ party, partyColour, memberCount }) => (
        <OptionRow
          key={party}
          role="checkbox"
          leading={<PartyDot colour={partyColour} />}
          title={party}
          description={formatQuantity(memberCount, 'MP')}
          isSelected={parties.includes(party)}
          onPress={() => toggleParty(party)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: spacing.sm },
  showButton: { flex: 1 },
});
