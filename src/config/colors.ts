/** Colours over the header, photos and the viewers are equal in both schemes. */
const fixedColors = {
  onHeader: '#FFFFFF',
  viewer: '#05080B',
  onViewer: '#FFFFFF',
  onViewerVariant: '#9DABBA',
  onImage: '#FFFFFF',
  imageScrim: 'rgba(15, 23, 30, 0.66)',
  imageErrorScrim: 'rgba(110, 20, 16, 0.8)',
  imageTrack: 'rgba(255, 255, 255, 0.35)',
  scrim: '#08121C',
  backdrop: 'rgba(8, 18, 28, 0.56)',
  cardShadow: 'rgba(20, 33, 46, 0.05)',
};

export const lightColors = {
  ...fixedColors,
  header: '#0A4F9A',
  onHeaderVariant: '#C6DCF5',
  headerControl: '#2C68A8',
  primary: '#0B5CB8',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E7F0FB',
  inversePrimary: '#7DB8FF',
  background: '#F4F7FA',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1F6',
  onSurface: '#14212E',
  onSurfaceVariant: '#566575',
  outline: '#7C8A99',
  outlineVariant: '#E1E7EE',
  success: '#0A6B4A',
  successContainer: '#E3F6EE',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FDEBE9',
};

export type Palette = typeof lightColors;
export type ColorToken = keyof Palette;

export const darkColors: Palette = {
  ...fixedColors,
  header: '#0C2F57',
  onHeaderVariant: '#AFC8E6',
  headerControl: '#2E4C6F',
  primary: '#7DB8FF',
  onPrimary: '#06213F',
  primaryContainer: '#16304D',
  inversePrimary: '#0B5CB8',
  background: '#0F171E',
  surface: '#1A242D',
  surfaceVariant: '#24313C',
  onSurface: '#EAF0F6',
  onSurfaceVariant: '#9DABBA',
  outline: '#6B7B8B',
  outlineVariant: '#2A3743',
  success: '#5FD6A5',
  successContainer: '#12352B',
  warning: '#F5BE62',
  warningContainer: '#3A2C11',
  error: '#FF9A91',
  onError: '#3B0907',
  errorContainer: '#44201E',
};

export interface ColorPair {
  foreground: ColorToken;
  background: ColorToken;
}

/** The tints of pills, icon circles and notices. */
export const toneTokens = {
  primary: {foreground: 'primary', background: 'primaryContainer'},
  neutral: {foreground: 'onSurfaceVariant', background: 'surfaceVariant'},
  success: {foreground: 'success', background: 'successContainer'},
  warning: {foreground: 'warning', background: 'warningContainer'},
  error: {foreground: 'error', background: 'errorContainer'},
  header: {foreground: 'onHeader', background: 'headerControl'},
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof toneTokens;

export const buttonTokens = {
  primary: {foreground: 'onPrimary', background: 'primary'},
  tonal: toneTokens.primary,
  neutral: {foreground: 'onSurface', background: 'surfaceVariant'},
  danger: {foreground: 'onError', background: 'error'},
} as const satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof buttonTokens;
