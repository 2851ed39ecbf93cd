import { View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsSampleData } from '../hooks/useRemoteConfig';
import { createThemedStyles } from '../hooks/useTheme';
import { Text } from './Text';

/** Marks every screen while the server holds invented figures. */
export function SampleDataLabel() {
  const styles = useStyles();
  if (!useIsSampleData()) return null;
  return (
    <View style={styles.label}>
      <Text
        variant="captionStrong"
        tone="onInverse"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        Sample data
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  label: {
    alignSelf: 'center',
    marginTop: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: 9,
    backgroundColor: colours.inverse,
  },
  text: { fontSize: 11 },
}));
