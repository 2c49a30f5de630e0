export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export type ThemeSetting = (typeof THEME_SETTINGS)[number];

const lightColors = {
  background: '#F4F2EE',
  surface: '#FFFFFF',
  keyBackground: '#FFFFFF',
  controlBackground: '#E8E5DF',
  controlPressed: '#D8D4CC',
  divider: '#E8E5DF',
  text: '#16181D',
  textSecondary: '#5F636B',
  textDimmed: '#686C74',
  accent: '#B93C0B',
  accentBackground: '#FCEADF',
  accentPressed: '#F6D3BE',
  inverseAccent: '#FF9259',
  primary: '#C9430D',
  primaryPressed: '#A5360A',
  onPrimary: '#FFFFFF',
  danger: '#B3202C',
  onDanger: '#FFFFFF',
  switchTrack: '#C4C0B8',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(22, 24, 29, 0.45)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0E1014',
  surface: '#1A1D23',
  keyBackground: '#23272F',
  controlBackground: '#30353F',
  controlPressed: '#454B58',
  divider: '#2A2E36',
  text: '#F3F2EF',
  textSecondary: '#A4A9B3',
  textDimmed: '#8C919C',
  accent: '#FF9259',
  accentBackground: '#38241A',
  accentPressed: '#543322',
  inverseAccent: '#B93C0B',
  primary: '#FF8547',
  primaryPressed: '#FFA677',
  onPrimary: '#1C0D04',
  danger: '#FF8A8F',
  onDanger: '#1C0D04',
  switchTrack: '#454B58',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export type Theme = { isDark: boolean; colors: Record<ColorName, string> };

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

// One family per weight: with `fontWeight`, Android falls back to the system font.
const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
};

export const typography = {
  title: { fontFamily: fonts.semiBold, fontSize: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.semiBold, fontSize: 19, letterSpacing: -0.2 },
  brand: { fontFamily: fonts.semiBold, fontSize: 17, letterSpacing: -0.2 },
  key: { fontFamily: fonts.medium, fontSize: 25 },
  value: {
    fontFamily: fonts.medium,
    fontSize: 21,
    letterSpacing: -0.3,
    fontVariant: ['tabular-nums' as const],
  },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.medium, fontSize: 16 },
  symbol: { fontFamily: fonts.semiBold, fontSize: 15 },
  instructions: { fontFamily: fonts.regular, fontSize: 15 },
  message: { fontFamily: fonts.medium, fontSize: 14 },
  sectionTitle: { fontFamily: fonts.semiBold, fontSize: 13 },
  caption: { fontFamily: fonts.regular, fontSize: 13 },
  smallCaption: { fontFamily: fonts.regular, fontSize: 12 },
};

/** A result value moves below its label rather than shrink past `min`. */
export const VALUE_FONT_SIZES = { min: 13, max: typography.value.fontSize };
export const LARGE_VALUE_FONT_SIZES = { min: 20, max: 30 };

/** The input uses the largest of these font sizes at which it fits. */
export const INPUT_FONT_SIZES = [44, 36, 29, 23];
export const LARGE_INPUT_FONT_SIZES = [80, 60, ...INPUT_FONT_SIZES];

/** The font scale limit for the keys, the input and the top bar, whose heights are fixed. */
export const MAX_CONTROL_FONT_SCALE = 1.2;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 12, key: 16, card: 20, sheet: 28, pill: 999 };

export const sizes = {
  screenMargin: 12,
  touchTarget: 44,
  divider: 1,
  inlineIcon: 15,
  smallIcon: 18,
  icon: 22,
  keyIcon: 24,
  backIcon: 28,
  topBarLogo: 26,
  aboutLogo: 34,
  emptyStateLogo: 84,
  topBar: 44,
  inputField: 56,
  largeInputField: 120,
  inputMessage: 24,
  // The widths of the widest symbol and the longest name.
  unitLabelWidth: { symbol: 52, name: 142 },
  largeUnitLabelWidth: { symbol: 66, name: 178 },
  keyGap: 6,
  columnGap: 20,
  largeControl: 50,
  unitRow: 54,
  settingsRow: 60,
  dragHandle: 52,
  recentRow: 68,
  swipeAction: 88,
  dialogWidth: 340,
  sheetWidth: 480,
  readableWidth: 600,
  grabber: { width: 36, height: 5 },
  switchTrack: { width: 50, height: 30 },
  keyHeight: { min: 44, regular: 52, max: 92 },
  resultRowHeight: { min: 44, regular: 64 },
  minTabletSize: { width: 660, height: 660 },
  maxConverterWidth: 1180,
};

export const opacities = { pressed: 0.55, disabled: 0.35 };

export const shadows = { raised: '0 6px 20px rgba(0, 0, 0, 0.22)' };

export const ANIMATION_DURATION_MS = 200;

/** Settles a released swipe or drag without a bounce. */
export const RELEASE_SPRING = { damping: 60, mass: 1, stiffness: 900, overshootClamping: true };
