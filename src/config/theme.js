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

function defineText(fontFamily, fontSize, lineHeight, maxScale) {
  return { fontFamily, fontSize, lineHeight, maxScale };
}

/** `maxScale` limits the system's text scale: reading text doubles, large text grows less. */
export const typography = {
  display: defineText(fonts.bold, 64, 74, 1.2),
  displaySmall: defineText(fonts.bold, 40, 48, 1.2),
  title: defineText(fonts.bold, 28, 34, 1.4),
  value: defineText(fonts.bold, 22, 28, 1.6),
  subtitle: defineText(fonts.semiBold, 22, 28, 1.6),
  heading: defineText(fonts.semiBold, 18, 24, 1.8),
  lead: defineText(fonts.regular, 18, 25, 1.8),
  bodyStrong: defineText(fonts.semiBold, 16, 22, 2),
  bodyMedium: defineText(fonts.medium, 16, 22, 2),
  body: defineText(fonts.regular, 16, 23, 2),
  label: defineText(fonts.semiBold, 14, 20, 2),
  caption: defineText(fonts.regular, 14, 20, 2),
  legend: defineText(fonts.regular, 12, 16, 2),

  // Text that does not scroll away grows less, so that it leaves room for the content.
  screenTitle: defineText(fonts.semiBold, 22, 26, 1.25),
  button: defineText(fonts.semiBold, 18, 22, 1.4),
  notice: defineText(fonts.medium, 16, 21, 1.3),
  tab: defineText(fonts.semiBold, 12, 16, 1.3),
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { field: 12, card: 16, round: 999 };
export const sizes = { touchTarget: 48, control: 56, contentWidth: 640 };
