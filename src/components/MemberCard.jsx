import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A member's avatar and name above `details`, an array of lines of which empty ones are omitted. */
export function MemberCard({ member, details, onPress }) {
  const lines = details.filter(Boolean);
  return (
    <Card label={[member.name, ...lines].join(', ')} onPress={onPress} style={styles.card}>
      <Avatar member={member} size={48} />
      <View style={styles.text}>
        <Text variant="strong">{member.name}</Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" tone="secondary">
            {line}
          </Text>
        ))}
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 1 },
});
