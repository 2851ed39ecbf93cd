import { Text as NativeText } from 'react-native';
import { MAX_SCALED_FONT_SIZE, textVariants } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `textVariants`; `tone` is a key of the theme's colours. */
export function Text({ variant = 'body', tone = 'text', isTabular, align, style, ...props }) {
  const { colours } = useTheme();
  const variantStyle = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[
        variantStyle,
        { color: colours[tone], textAlign: align },
        isTabular && TABULAR_DIGITS,
        style,
      ]}
      {...props}
    />
  );
}
