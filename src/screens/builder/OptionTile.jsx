import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const MIN_TILE_WIDTH = 68;
const RING_WIDTH = 2;

export function OptionTileGroup({ label, children }) {
  return (
    <View role="radiogroup" aria-label={label} style={groupStyles.group}>
      {children}
    </View>
  );
}

/** One choice in a row of tiles. The selection is a ring, so that `fill` can be any colour. */
export function OptionTile({ label, isSelected, onPress, fill, textColour, children }) {
  const styles = useStyles();
  // Tiles share the row equally, and move to further rows when the text is enlarged.
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, { flexBasis }, isSelected && styles.selectedRing]}
    >
      <View style={[styles.tile, fill && { backgroundColor: fill }]}>
        {children}
        <Text variant="captionStrong" align="center" style={textColour && { color: textColour }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const groupStyles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 2, marginHorizontal: -2 * RING_WIDTH },
});

const useStyles = createThemedStyles((colours) => ({
  ring: {
    flexGrow: 1,
    minWidth: 'auto',
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selectedRing: { borderColor: colours.link },
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colours.track,
    borderRadius: radii.row,
    backgroundColor: colours.input,
  },
}));
