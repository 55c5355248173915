export const LIGHT_COLORS = {
  page: '#F7F5FA',
  card: '#FFFFFF',
  border: '#E4DFEB',
  fieldBorder: '#948BA3',
  text: '#1C1626',
  secondary: '#5B5468',
  secondaryTint: '#ECE8F2',
  primary: '#6B2FA0',
  primaryTint: '#F1E8FA',
  onPrimary: '#FFFFFF',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  onGradient: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  backdrop: 'rgba(28, 22, 38, 0.5)',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorName = keyof ColorTokens;
/** A color that has a matching `…Tint` background. */
export type AccentName = 'secondary' | 'primary' | 'success' | 'warning' | 'danger';

export const DARK_COLORS: ColorTokens = {
  page: '#120E1A',
  card: '#1E1829',
  border: '#332A44',
  fieldBorder: '#72678A',
  text: '#F4F1F8',
  secondary: '#B9B1C7',
  secondaryTint: '#2A2338',
  primary: '#C9A6F2',
  primaryTint: '#352549',
  onPrimary: '#24103D',
  success: '#86EFAC',
  successTint: '#14351F',
  warning: '#FCD34D',
  warningTint: '#3B2C0B',
  danger: '#FCA5A5',
  dangerTint: '#431A1E',
  onGradient: '#FFFFFF',
  selectedSegment: '#453260',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const SUMMARY_GRADIENT = ['#3F1D6B', '#8A3A9E'] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { control: 12, card: 16, sheet: 24, round: 999 } as const;
export const SIZES = { touchTarget: 44, rowField: 130, control: 50, contentWidth: 640 } as const;
export const SHADOWS = {
  card: '0 1px 4px rgba(28, 22, 38, 0.06)',
  floating: '0 6px 16px rgba(28, 22, 38, 0.25)',
} as const;

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const TEXT_STYLES = {
  figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
} as const;

export const INPUT_FONT = { fontFamily: FONT_FAMILIES.regular, fontSize: 17 } as const;

export const CONTENT_FRAME = {
  width: '100%',
  maxWidth: SIZES.contentWidth,
  alignSelf: 'center',
} as const;
