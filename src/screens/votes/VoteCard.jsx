import { View } from 'react-native';
import { formatDate } from '../../../common/dates';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { openLink } from '../../services/links';

const VOTE_LABELS = { aye: 'Aye', no: 'No', both: 'Aye and No' };

function describeRole({ vote, isTeller }) {
  if (vote === 'both') return 'Recorded in both lobbies';
  if (isTeller) return `Teller for the ${vote === 'aye' ? 'Ayes' : 'Noes'}`;
  return null;
}

/** One division, which opens its official record. Neither side has a colour. */
export function VoteCard({ division }) {
  const styles = useStyles();
  const { title, vote, ayeCount, noCount } = division;
  const result = `${formatDate(division.date)} · Ayes ${ayeCount}, Noes ${noCount}`;
  const role = describeRole(division);
  const isAye = vote === 'aye';

  return (
    <Card
      role="link"
      label={[title, `voted ${VOTE_LABELS[vote]}`, role, result].filter(Boolean).join(', ')}
      accessibilityHint="Opens the official record"
      onPress={() => openLink(division.sourceUrl)}
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <View style={[styles.vote, isAye && styles.aye]}>
          <Text variant="label" tone={isAye ? 'onInverse' : 'text'} maxFontSizeMultiplier={1.4}>
            {VOTE_LABELS[vote]}
          </Text>
        </View>
      </View>
      {role && <Text variant="captionStrong">{role}</Text>}
      <View style={styles.row}>
        <Text variant="caption" tone="secondary" isTabular style={styles.result}>
          {result}
        </Text>
        <Icon name="open-outline" size={16} tone="secondary" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: 6, marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1, fontSize: 15, lineHeight: 21 },
  result: { flex: 1 },
  vote: {
    minWidth: 52,
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colours.inverse,
  },
  aye: { backgroundColor: colours.inverse },
}));
