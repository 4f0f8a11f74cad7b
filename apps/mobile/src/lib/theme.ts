import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  page: '#F9F9F9',
  card: '#FFFFFF',
  well: '#F2F2F2',
  line: '#E4E4E7',
  /** The edge of a control, at 3:1 against a card. */
  outline: '#8E8E93',
  ink: '#1A1A1C',
  muted: '#66656A',
  onInk: '#FFFFFF',
  accent: '#34C759',
  knob: '#FFFFFF',
  primary: '#1E7A35',
  onPrimary: '#FFFFFF',
  solar: '#FFB703',
  solarText: '#8A5A00',
  solarTint: '#FFF5D9',
  import: '#007AFF',
  importText: '#0055B3',
  importTint: '#E5F1FF',
  export: '#34C759',
  exportText: '#1E7A35',
  exportTint: '#E8F8EE',
  home: '#1E2A4A',
  homeTint: '#E9ECF5',
  phaseR: '#D93A30',
  phaseY: '#E0A100',
  phaseB: '#2F6FE0',
  warningTint: '#FFF2E5',
  warningText: '#8A4B00',
  dangerTint: '#FFEBE9',
  dangerText: '#B22921',
  unread: '#D93A30',
  scrim: 'rgba(15, 16, 18, 0.4)',
  tooltip: '#1A1A1C',
  onTooltip: '#FFFFFF',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#0F1012',
  card: '#1B1C1F',
  well: '#27282C',
  line: '#34353A',
  outline: '#76767D',
  ink: '#F4F4F5',
  muted: '#A6A6AD',
  onInk: '#1A1A1C',
  accent: '#34C759',
  knob: '#FFFFFF',
  primary: '#4CD471',
  onPrimary: '#0B2112',
  solar: '#FFC233',
  solarText: '#FFC94D',
  solarTint: '#372C0E',
  import: '#4DA3FF',
  importText: '#7DBBFF',
  importTint: '#142A42',
  export: '#4CD471',
  exportText: '#6FE08E',
  exportTint: '#15301E',
  home: '#B9C4E8',
  homeTint: '#262B3D',
  phaseR: '#FF6B61',
  phaseY: '#FFD04D',
  phaseB: '#6EA2FF',
  warningTint: '#382610',
  warningText: '#FFB866',
  dangerTint: '#3A1917',
  dangerText: '#FF8F87',
  unread: '#FF6B61',
  scrim: 'rgba(0, 0, 0, 0.6)',
  tooltip: '#3A3B41',
  onTooltip: '#FFFFFF',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** A status is a pale tint behind darker text. */
export const tones = {
  good: { tint: 'exportTint', text: 'exportText' },
  neutral: { tint: 'well', text: 'muted' },
  info: { tint: 'importTint', text: 'importText' },
  warning: { tint: 'warningTint', text: 'warningText' },
  danger: { tint: 'dangerTint', text: 'dangerText' },
} as const satisfies Record<string, { tint: ColorName; text: ColorName }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { sm: 10, control: 14, card: 24, sheet: 28, pill: 999 } as const;

export const TAP_SIZE = 44;
export const TAB_BAR_HEIGHT = 56;
export const MAX_FONT_SCALE = 2;

/** One centred column, which tablets do not stretch. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } satisfies ViewStyle;
export const cardShadow = { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.04)' } satisfies ViewStyle;
export const floatingShadow = { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.12)' } satisfies ViewStyle;

export const typography = {
  display: { fontSize: 34, fontWeight: '800', letterSpacing: -0.8, fontVariant: ['tabular-nums'] },
  title: { fontSize: 28, fontWeight: '800', letterSpacing: -0.6 },
  figure: { fontSize: 22, fontWeight: '800', letterSpacing: -0.4, fontVariant: ['tabular-nums'] },
  compact: { fontSize: 19, fontWeight: '800', letterSpacing: -0.4, fontVariant: ['tabular-nums'] },
  heading: { fontSize: 17, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Palette => palettes[use(SchemeContext)];

/** Returns the hook for the present scheme's style sheet, which is built on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetOf = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetOf(use(SchemeContext));
  };
}
