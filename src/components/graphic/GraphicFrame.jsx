import { View } from 'react-native';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../common/graphic/page';
import { cardShadow } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

export const GRAPHIC_ASPECT_RATIO = PAGE_WIDTH / PAGE_HEIGHT;

/** A page in the shape of a graphic. With `label` it is one image for screen readers. */
export function GraphicFrame({ width, label, children }) {
  const styles = useStyles();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, { width, height: width / GRAPHIC_ASPECT_RATIO }]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.card,
    outlineColor: colours.track,
    outlineStyle: 'solid',
    outlineWidth: 1,
    boxShadow: cardShadow,
  },
}));
