import { Children } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** A card of rows with a divider between each two. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.map(children, (child, index) => (
        <View style={[styles.item, index > 0 && styles.divided]}>{child}</View>
      ))}
    </Card>
  );
}

/** A row that opens a sheet or, with `role="link"`, a web page. */
export function ListCardLink({ icon, title, details = [], role = 'button', onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={[title, ...details].join(', ')}
      onPress={onPress}
      style={styles.link}
    >
      <Icon name={icon} size={22} tone="link" />
      <View style={styles.text}>
        <Text variant="label">{title}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" tone="secondary">
            {detail}
          </Text>
        ))}
      </View>
      <Icon
        name={role === 'link' ? 'open-outline' : 'chevron-forward'}
        size={18}
        tone="secondary"
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: 0, paddingVertical: 2 },
  item: { paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colours.border },
  // The touch target extends over the item's padding.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.md,
    paddingVertical: 14,
  },
  text: { flex: 1 },
}));
