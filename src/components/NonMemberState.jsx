import { StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { EmptyState } from './EmptyState';
import { spacing } from '../constants/theme';
import { useYear } from '../hooks/useYears';

export function NonMemberState({ profile: { name, yearId, totalPence, memberYearIds } }) {
  const { selectYear } = useYear();
  const sentences = [
    `${name} did not sit in the Commons in ${yearId}.`,
    totalPence !== null && 'IPSA published the costs below in their name. They are not ranked.',
    memberYearIds.length > 0 && 'Choose a year in which they sat:',
  ];
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="Not a member in this year"
      message={sentences.filter(Boolean).join(' ')}
    >
      {memberYearIds.length > 0 && (
        <View style={styles.years}>
          {memberYearIds.map((id) => (
            <Chip key={id} text={id} label={`Show ${id}`} onPress={() => selectYear(id)} />
          ))}
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
