import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { openLink } from '../../services/links';
import { Button } from '../Button';
import { Text } from '../Text';

/** The head of a record list: what it covers and, with `sourceUrl`, the official page. */
export function RecordIntroduction({ title, description, sourceLabel, sourceUrl }) {
  return (
    <View style={[styles.introduction, !sourceUrl && styles.withoutLink]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="small" tone="secondary">
        {description}
      </Text>
      {sourceUrl && (
        <Button
          variant="text"
          role="link"
          icon="open-outline"
          label={sourceLabel}
          onPress={() => openLink(sourceUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'flex-start', gap: 2, marginBottom: spacing.xs },
  withoutLink: { marginBottom: spacing.lg },
});
