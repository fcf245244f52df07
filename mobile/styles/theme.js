// The same in both themes: they sit on the header gradient, a tint or a photo.
const FIXED_COLORS = {
  onHeader: '#FFFFFF',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  headerTile: 'rgba(0, 0, 0, 0.18)',
  headerSelection: '#FFFFFF',
  onHeaderSelection: '#087A55',
  onTint: '#14211B',
  photoBackdrop: '#000000',
  photoScrim: 'rgba(20, 33, 27, 0.78)',
  onPhotoScrim: '#FFFFFF',
  statusBarScrim: 'rgba(255, 255, 255, 0.7)',
  statusBarScrimEnd: 'rgba(255, 255, 255, 0)',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: '#087A55',
  onPrimary: '#FFFFFF',
  primarySoft: '#D7F5E6',
  onPrimarySoft: '#065F46',
  accent: '#FFC107',
  accentSoft: '#FFF1C7',
  onAccentSoft: '#7A4B00',
  background: '#F0FDF4',
  backgroundTransparent: 'rgba(240, 253, 244, 0)',
  surface: '#FFFFFF',
  translucentSurface: 'rgba(255, 255, 255, 0.96)',
  border: '#DBE8E1',
  inputBorder: '#74908A',
  text: '#14211B',
  textMuted: '#526770',
  danger: '#C62838',
  onDanger: '#FFFFFF',
  dangerSoft: '#FEE2E2',
  headerStart: '#087A55',
  headerEnd: '#41606D',
  backdrop: 'rgba(10, 22, 17, 0.55)',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: '#34D399',
  onPrimary: '#06281C',
  primarySoft: '#143A2D',
  onPrimarySoft: '#8CEAC2',
  accent: '#FFB300',
  accentSoft: '#40310A',
  onAccentSoft: '#FFD666',
  background: '#121715',
  backgroundTransparent: 'rgba(18, 23, 21, 0)',
  surface: '#1E2623',
  translucentSurface: 'rgba(38, 48, 44, 0.96)',
  border: '#313D38',
  inputBorder: '#74908A',
  text: '#E9F0EC',
  textMuted: '#A0B1AA',
  danger: '#F87171',
  onDanger: '#2B0A0D',
  dangerSoft: '#471B1F',
  headerStart: '#0A4D38',
  headerEnd: '#263A43',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const TINTS = {
  orange: '#FFE3C2',
  blue: '#CDEAFE',
  pink: '#FDE0E6',
  green: '#DFF3C9',
  purple: '#E7DEFC',
  yellow: '#FFF0B3',
};

export const MIN_TARGET_SIZE = 44;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

const radii = { input: 12, card: 18, sheet: 24, tabBar: 28, round: 999 };

// Android selects a custom font by family name alone, so each weight is its own family.
const typography = {
  title: { fontFamily: 'JakartaExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  section: { fontFamily: 'JakartaExtraBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  rowTitle: { fontFamily: 'JakartaBold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'JakartaRegular', fontSize: 16 },
  body: { fontFamily: 'JakartaRegular', fontSize: 15, lineHeight: 22 },
  label: { fontFamily: 'JakartaBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'JakartaMedium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'JakartaBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'JakartaBold', fontSize: 12, lineHeight: 18 },
  tab: { fontFamily: 'JakartaBold', fontSize: 11, lineHeight: 15 },
};

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 10px rgba(20, 60, 40, 0.07)',
    raised: '0 4px 18px rgba(20, 60, 40, 0.16)',
  },
  spacing,
  radii,
  typography,
};

export const DARK_THEME = {
  ...LIGHT_THEME,
  isDark: true,
  colors: DARK_COLORS,
  shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.2)', raised: '0 4px 18px rgba(0, 0, 0, 0.5)' },
};

/** `id` is a key of TINTS, or any other text, which gets the same tint on every device. */
export function getTint(id) {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tints = Object.values(TINTS);
  return TINTS[id] ?? tints[checksum % tints.length];
}
