import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { ListCardLink } from './ListCard';

/** A row that opens `sections`, each a `{ title, text }`, in a sheet. */
export function DocumentLink({ icon, title, sections }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListCardLink icon={icon} title={title} onPress={() => setIsSheetVisible(true)} />
      <Sheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {sections.map((section) => (
          <View key={section.title} style={styles.section}>
            <Text role="heading" variant="strong">
              {section.title}
            </Text>
            <Text variant="small" tone="secondary">
              {section.text}
            </Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: 2, marginBottom: spacing.sm } });
