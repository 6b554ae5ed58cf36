// The only file with color literals. Each theme token is also a NativeWind color: the token
// `surfaceMuted` gives `bg-surface-muted`.

const SHARED_COLORS = {
  accent: '#D4AF37',
  onAccent: '#1A1A2E',
  /** Text and icons on the header gradient, an own bubble, an avatar or a chapter color. */
  onDark: '#FFFFFF',
  onDarkMuted: '#C3C8DA',
  onDarkAccent: '#E8CB6B',
  onDarkSurface: '#FFFFFF14',
  onDarkBorder: '#FFFFFF24',
  white: '#FFFFFF',
  black: '#000000',
  shade: '#00000040',
  vine: '#1FA56F',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE1',
  border: '#E3DFD5',
  borderStrong: '#868A99',
  text: '#171A26',
  textMuted: '#585D6E',
  primary: '#0F3460',
  onPrimary: '#FFFFFF',
  accentText: '#755808',
  accentMuted: '#FBF4DD',
  accentBorder: '#EBD896',
  success: '#0A7044',
  successMuted: '#E6F6ED',
  danger: '#B42318',
  dangerMuted: '#FDEDEB',
  ownBubble: '#0F3460',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#0D1020',
  surface: '#191D31',
  surfaceMuted: '#242942',
  border: '#2C324E',
  borderStrong: '#717896',
  text: '#F3F1EA',
  textMuted: '#A9AEC2',
  primary: '#E2C25A',
  onPrimary: '#1A1A2E',
  accentText: '#E8CB6B',
  accentMuted: '#2E2A1C',
  accentBorder: '#5E5226',
  success: '#5FD39B',
  successMuted: '#12301F',
  danger: '#FF9A8F',
  dangerMuted: '#371A1C',
  ownBubble: '#1D4A85',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const HEADER_GRADIENT = ['#1A1A2E', '#16213E', '#0F3460'] as const;

const PALETTE = [
  '#2A66C8',
  '#12804F',
  '#C0334A',
  '#B05A0C',
  '#0E7A88',
  '#7647CC',
  '#557A16',
  '#B83D7E',
] as const;

export const ROSE_WINDOW_COLORS = {
  ground: '#10142A',
  line: SHARED_COLORS.accent,
  inner: ['#E8B23A'],
  middle: ['#C9304A', '#1FA56F', '#C9304A'],
  outer: ['#2456C4', '#3F8AE8', '#2456C4', '#3F8AE8'],
};

/** Vestments have the same color in both themes. */
export const LITURGICAL_COLORS = {
  green: '#1FA56F',
  purple: '#7647CC',
  white: '#FFFFFF',
  red: '#C0334A',
  rose: '#F29CB7',
  gold: '#D4AF37',
  black: '#000000',
};

export function getChapterColor(chapterOrder: number): string {
  return PALETTE[(chapterOrder - 1) % PALETTE.length] ?? PALETTE[0];
}

/** A stable palette color for an id or a name. White text is readable on each. */
export function getSeededColor(seed: string): string {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return getChapterColor(checksum + 1);
}
