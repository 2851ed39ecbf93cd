import { format } from 'date-fns/format';
import { View } from 'react-native';
import { spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Dates the data of `query` whenever it cannot be refreshed: offline, or after a failed refetch. */
export function SavedDataBanner({ query }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isSaved = query.dataUpdatedAt > 0 && (!isOnline || query.isRefetchError);
  const message = isSaved && `Showing saved data from ${format(query.dataUpdatedAt, 'd MMM yyyy')}`;
  useAnnouncement(message);
  if (!isSaved) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} />
      <Text variant="caption" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    backgroundColor: colours.warning,
  },
  text: { flex: 1 },
}));
