import { format } from 'date-fns/format';
import { View } from 'react-native';
import { LAYOUT_LABELS } from '../../../common/graphic/draft';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export const THUMBNAIL_WIDTH = 72;

/** A draft or an export. `kind` is "Draft", "PNG" or "PDF"; `timestamp` is an ISO date-time. */
export function GraphicRow({ graphic, kind, timestamp, thumbnail, onOpen, onDelete }) {
  const styles = useStyles();
  const summary = `${graphic.yearId} · ${LAYOUT_LABELS[graphic.layout]}`;
  const label = `${kind}: ${graphic.memberName}, ${summary}`;
  return (
    <View style={styles.row}>
      <Touchable label={label} onPress={onOpen} style={styles.content}>
        <View aria-hidden>{thumbnail}</View>
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={3}>
            {graphic.memberName}
          </Text>
          <Text variant="caption" tone="secondary">
            {summary}
          </Text>
          <Text variant="caption" tone="secondary">
            <Text variant="captionStrong">{kind}</Text> ·{' '}
            {format(new Date(timestamp), 'd MMM yyyy, HH:mm')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`Delete ${label}`}
        icon="trash-outline"
        size={20}
        tone="secondary"
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  deleteButton: { marginRight: -spacing.md },
}));
