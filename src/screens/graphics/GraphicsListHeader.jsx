import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { isConnectionError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useEntitlement } from '../../hooks/useEntitlement';

const SAVED_ITEMS_NOTE = 'Showing what is saved on this phone.';

function SyncFailure({ syncQuery: { isPaused, error, refetch } }) {
  if (isPaused || isConnectionError(error)) {
    return <Notice icon="cloud-offline-outline" message={`You’re offline. ${SAVED_ITEMS_NOTE}`} />;
  }
  if (!error) return null;
  return (
    <Notice message={`We couldn’t check for recent exports. ${SAVED_ITEMS_NOTE}`}>
      <Button variant="text" label="Retry" onPress={() => refetch()} />
    </Notice>
  );
}

/** The balance, the state of the export sync, and a filter when there are several `sections`. */
export function GraphicsListHeader({ syncQuery, sections, selectedTitle, onSelectTitle }) {
  const credits = useEntitlement().data?.credits;
  return (
    <View style={styles.header}>
      {credits > 0 && (
        <Text variant="small" tone="secondary">
          {formatQuantity(credits, 'export')} left · credits never expire
        </Text>
      )}
      <SyncFailure syncQuery={syncQuery} />
      {sections.length > 1 && (
        <ChipRow>
          {[null, ...sections.map(({ title }) => title)].map((title) => (
            <Chip
              key={title ?? 'All'}
              role="radio"
              text={title ?? 'All'}
              isSelected={title === selectedTitle}
              onPress={() => onSelectTitle(title)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.xs } });
