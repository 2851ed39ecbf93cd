import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { LayoutsIllustration } from './LayoutsIllustration';

export function NoGraphicsState() {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <LayoutsIllustration />
      <Text role="heading" variant="heading" align="center">
        Make your first graphic
      </Text>
      <Text variant="small" tone="secondary" align="center" style={styles.message}>
        Open any MP and tap Build graphic. Choose a layout, add your logo and preview it for free.
        You pay only to export a PNG or PDF.
      </Text>
      <Button label="Choose an MP" onPress={() => navigation.navigate('Table')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  message: { maxWidth: 320, marginBottom: spacing.sm },
});
