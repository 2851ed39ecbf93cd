import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GRAPHIC_ASPECT_RATIO } from '../../components/graphic/GraphicFrame';
import { GraphicView } from '../../components/graphic/GraphicView';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** Below this window height the options need as much room as the preview. */
const SHORT_WINDOW_HEIGHT = 700;

/** Fits the graphic into its share of the screen. A tap shows it at full width. */
export function PreviewPane({ graphic }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const [paneHeight, setPaneHeight] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const maxWidth = window.width - 2 * spacing.page;
  const fittedWidth = Math.max(paneHeight - 2 * spacing.sm, 0) * GRAPHIC_ASPECT_RATIO;
  const paneSize = {
    flex: window.height < SHORT_WINDOW_HEIGHT ? 1 : 1.25,
    maxHeight: maxWidth / GRAPHIC_ASPECT_RATIO + 2 * spacing.sm,
  };

  return (
    <>
      <Touchable
        label="Enlarge preview"
        accessibilityHint={graphic.altText}
        onPress={() => setIsEnlarged(true)}
        onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)}
        style={[styles.pane, paneSize]}
      >
        <GraphicView graphic={graphic} width={fittedWidth} hasWatermark />
        <View style={styles.enlargeIcon}>
          <Icon name="expand-outline" size={18} />
        </View>
      </Touchable>
      <Sheet
        title="Preview"
        description="The exported file has no watermark."
        isVisible={isEnlarged}
        onClose={() => setIsEnlarged(false)}
      >
        <View style={styles.enlarged}>
          <GraphicView graphic={graphic} width={maxWidth} hasWatermark />
        </View>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  pane: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.input,
  },
  enlargeIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colours.card,
  },
  enlarged: { paddingBottom: spacing.sm },
}));
