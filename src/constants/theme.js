const lightColours = {
  background: '#FFFFFF',
  card: '#FFFFFF',
  input: '#F5F5F5',
  border: '#E3E6EA',
  outline: '#7C8694',
  track: 'rgba(20, 24, 31, 0.1)',
  backdrop: 'rgba(20, 24, 31, 0.45)',

  text: '#14181F',
  secondary: '#555E68',
  error: '#C62828',
  link: '#2E7D32',

  action: '#2E7D32',
  onAction: '#FFFFFF',
  selected: '#E8F5E9',
  inverse: '#14181F',
  onInverse: '#FFFFFF',
  brand: '#FFDE1A',
  onBrand: '#14181F',
  summary: '#9BE8F0',
  warning: '#FFF3D6',

  measures: {
    total: { fill: '#E3F2FD', bar: '#1976D2' },
    staffing: { fill: '#E3F2FD', bar: '#1976D2' },
    office: { fill: '#E8F5E9', bar: '#2E7D32' },
    accommodation: { fill: '#FFF3E0', bar: '#A85400' },
    travel: { fill: '#F3E5F5', bar: '#6A4C93' },
    other: { fill: '#FFEBEE', bar: '#AD3A5A' },
  },
};

const darkColours = {
  background: '#0F1318',
  card: '#1A2028',
  input: '#242B35',
  border: '#2C343F',
  outline: '#7C8694',
  track: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.65)',

  text: '#F2F4F7',
  secondary: '#B0B9C4',
  error: '#FF9A90',
  link: '#7FD68B',

  action: '#2E7D32',
  onAction: '#FFFFFF',
  selected: '#17311D',
  inverse: '#F2F4F7',
  onInverse: '#14181F',
  brand: '#28313D',
  onBrand: '#FFE65C',
  summary: '#0F3A43',
  warning: '#3A2F0C',

  measures: {
    total: { fill: '#12283D', bar: '#6DB6F7' },
    staffing: { fill: '#12283D', bar: '#6DB6F7' },
    office: { fill: '#152C1B', bar: '#7FD68B' },
    accommodation: { fill: '#35250F', bar: '#F5B25E' },
    travel: { fill: '#2A203B', bar: '#BFA3EA' },
    other: { fill: '#381C25', bar: '#F294AF' },
  },
};

export const themes = {
  light: { isDark: false, colours: lightColours },
  dark: { isDark: true, colours: darkColours },
};

export const fonts = {
  heading: 'Poppins_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const textVariants = {
  amount: { fontFamily: fonts.heading, fontSize: 34, lineHeight: 44 },
  title: { fontFamily: fonts.heading, fontSize: 26, lineHeight: 34 },
  subtitle: { fontFamily: fonts.heading, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
};

/** Text follows the system size up to 200%. Headings stop at this size so that words still fit. */
export const MAX_SCALED_FONT_SIZE = 36;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 28 };
export const radii = { row: 12, card: 16, sheet: 20, input: 20, pill: 28 };
export const sizes = { touchTarget: 44, control: 48 };
export const cardShadow = '0 1px 6px rgba(20, 24, 31, 0.14)';

/** Ionicons names. */
export const measureIcons = {
  total: 'wallet-outline',
  staffing: 'people-outline',
  office: 'business-outline',
  accommodation: 'bed-outline',
  travel: 'train-outline',
  other: 'ellipsis-horizontal',
};
