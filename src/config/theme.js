/** Every colour, size and font of the app and the report. LOOK.md explains their use. */

export const lightColors = {
  background: '#F5F2ED',
  surface: '#FFFFFF',
  text: '#1B2422',
  textSecondary: '#5C5346',
  divider: '#E7E1D6',
  outline: '#8A7F6E',
  primary: '#006657',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EFEB',
  header: '#0B4A40',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#DFF0E9',
  headerControl: '#2D635B',
  inRange: '#006657',
  inRangeContainer: '#DFF0E9',
  inRangeMarker: '#006657',
  low: '#7A5200',
  lowContainer: '#FBEFD5',
  lowMarker: '#B87D10',
  lowTrack: '#EAD8B7',
  high: '#9F2241',
  highContainer: '#FBE7EB',
  highMarker: '#9F2241',
  highTrack: '#E7C8D0',
  doseBar: '#6F9C93',
  targetBand: '#D5EBE2',
  toast: '#1B2422',
  onToast: '#FFFFFF',
  toastAction: '#6FD3BC',
  pressed: 'rgba(27, 36, 34, 0.12)',
  shadow: 'rgba(60, 45, 20, 0.1)',
  backdrop: 'rgba(14, 23, 21, 0.6)',
  transparent: 'transparent',
};

export const darkColors = {
  background: '#0E1715',
  surface: '#182421',
  text: '#EDF2F0',
  textSecondary: '#A9B6B1',
  divider: '#293733',
  outline: '#6E7F7A',
  primary: '#6FD3BC',
  onPrimary: '#06251F',
  primaryContainer: '#1B3832',
  header: '#10312B',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#DFF0E9',
  headerControl: '#314E49',
  inRange: '#6FD3BC',
  inRangeContainer: '#173A33',
  inRangeMarker: '#6FD3BC',
  low: '#F0C46C',
  lowContainer: '#3A2E12',
  lowMarker: '#F0C46C',
  lowTrack: '#595438',
  high: '#FF9DB1',
  highContainer: '#421B25',
  highMarker: '#FF9DB1',
  highTrack: '#524245',
  doseBar: '#5F8F85',
  targetBand: '#1B453C',
  toast: '#EDF2F0',
  onToast: '#1B2422',
  toastAction: '#006657',
  pressed: 'rgba(237, 242, 240, 0.14)',
  shadow: 'transparent',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  transparent: 'transparent',
};

export const logoColors = {
  tile: '#0B4A40',
  topLeaf: '#E2BE7E',
  sideLeaf: '#DFF0E9',
};

/** For each tone: the keys of its text, container and marker colours. */
export const TONES = {
  inRange: {
    text: 'inRange',
    container: 'inRangeContainer',
    marker: 'inRangeMarker',
  },
  low: { text: 'low', container: 'lowContainer', marker: 'lowMarker' },
  high: { text: 'high', container: 'highContainer', marker: 'highMarker' },
  neutral: { text: 'textSecondary', container: 'divider', marker: 'outline' },
};

/** Each weight is its own family, since Android does not match a weight to a font asset. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** The largest system text scale for each font size: small text doubles, large text grows less. */
export const MAX_SCALE_BY_FONT_SIZE = {
  12: 1.3,
  14: 2,
  16: 2,
  18: 1.8,
  22: 1.6,
  28: 1.4,
  40: 1.2,
  64: 1.2,
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 74 },
  displaySmall: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 25 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tab: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  legend: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 12, card: 16, round: 999 };
export const sizes = { touchTarget: 48, control: 56, contentWidth: 640 };
