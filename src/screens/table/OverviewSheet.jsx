import { View } from 'react-native';
import { formatPence, formatWholePounds } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { Card } from '../../components/Card';
import { SourceNotice } from '../../components/claims/SourceNotice';
import { LabelledValue } from '../../components/costs/LabelledValue';
import { PartyDot } from '../../components/PartyDot';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { CategoryDonut } from './CategoryDonut';

function describeCoverage({ memberCount, nonMemberCount, nonMemberTotalPence }) {
  const members = `Covers ${formatQuantity(memberCount, 'MP')}`;
  if (nonMemberCount === 0) return `${members}.`;
  const nonMembers = formatQuantity(nonMemberCount, 'person', 'people');
  return `${members}, and ${formatWholePounds(nonMemberTotalPence)} published for ${nonMembers} who did not sit in this year.`;
}

function TypicalTotalRow({ name, colour, typicalTotalPence, fullYearMemberCount }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      {colour && <PartyDot colour={colour} />}
      <View style={styles.rowText}>
        <LabelledValue
          label={name}
          value={typicalTotalPence === null ? null : formatWholePounds(typicalTotalPence)}
        />
        <Text variant="caption" tone="secondary">
          {fullYearMemberCount === 0
            ? 'No full-year figures'
            : formatQuantity(fullYearMemberCount, 'full-year MP')}
        </Text>
      </View>
    </View>
  );
}

export function OverviewSheet({ table, isVisible, onClose }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { overview, yearId } = table;
  return (
    <Sheet title="National overview" isVisible={isVisible} onClose={onClose}>
      <Card accessible fill={colours.summary} style={styles.totalCard}>
        <Text variant="small" align="center">
          Staffing and business costs, {yearId}
        </Text>
        <Text variant="title" align="center" maxFontSizeMultiplier={1.1}>
          {formatPence(overview.amountsPence.total)}
        </Text>
        <Text variant="caption" align="center">
          Includes staff pay, but not MPs’ salaries. {describeCoverage(overview)}
        </Text>
      </Card>

      <SectionTitle title="By category" />
      <CategoryDonut amountsPence={overview.amountsPence} />

      <SectionTitle title="Typical full year by party" />
      <Text variant="caption" tone="secondary">
        The middle total of the MPs who sat for the whole year, largest party first. Costs depend on
        where a party’s seats are, and a figure from a few MPs says little about a party.
      </Text>
      <View>
        <TypicalTotalRow
          name="All parties"
          typicalTotalPence={table.typicalPence.total}
          fullYearMemberCount={table.typicalMemberCounts.total ?? 0}
        />
        {table.parties.map(({ party, partyColour, typicalTotalPence, fullYearMemberCount }) => (
          <TypicalTotalRow
            key={party}
            name={party}
            colour={partyColour}
            typicalTotalPence={typicalTotalPence}
            fullYearMemberCount={fullYearMemberCount}
          />
        ))}
      </View>
      <SourceNotice releaseDate={table.releaseDate} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colours) => ({
  totalCard: { gap: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  rowText: { flex: 1 },
}));
