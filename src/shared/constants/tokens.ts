const dark = {
  page: '#1a1a2e',
  surface: '#16213e',
  feature: '#0f3460',
  hairline: '#2a2a4a',
  outline: '#6f75a3',
  scrim: 'rgba(6, 6, 18, 0.72)',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  accentText: '#a9a4ff',
  text: '#ffffff',
  secondary: '#b6bad6',
  fine: '#22c55e',
  near: '#f59e0b',
  over: '#ef4444',
  overText: '#ff8f8f',
  /** A fill under white. */
  danger: '#dc2626',
  off: '#a8b5ca',
  sleeper: '#c4a7ff',
  driving: '#4ade80',
  onDuty: '#4cc9ff',
  /** Text on a fill of a duty colour. */
  onDutyColor: '#10101f',
  /** Signatures and documents stand for paper, in both themes. */
  paper: '#ffffff',
  paperRule: '#8b90ad',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  ...dark,
  page: '#f3f4fb',
  surface: '#ffffff',
  feature: '#e2e6ff',
  hairline: '#d3d6ea',
  outline: '#7b80a0',
  scrim: 'rgba(20, 20, 43, 0.5)',
  accentText: '#4338ca',
  text: '#14142b',
  secondary: '#4a4f70',
  fine: '#166534',
  near: '#92400e',
  over: '#c81e1e',
  overText: '#a91b1b',
  off: '#475569',
  sleeper: '#6d28d9',
  driving: '#166534',
  onDuty: '#075985',
  onDutyColor: '#ffffff',
};

export const PALETTES = { dark, light };

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };
export const RADIUS = { small: 6, card: 12, page: 20, pill: 24 };
export const TYPE = {
  hero: 32,
  figure: 24,
  title: 18,
  body: 16,
  small: 14,
  label: 12,
};

export const FONT = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** Sizes for a gloved thumb. */
export const TARGET = { least: 48, status: 72 };
export const TAB_BAR_HEIGHT = 56;

/** A translucent wash of a palette colour. */
export function tint(color: string): string {
  return `${color}22`;
}
