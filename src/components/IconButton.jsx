import { radii } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, size = 22, tone, isFilled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colours.input },
}));
