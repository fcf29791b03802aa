export const color = {
  blue50: '#E3F2FD',
  blue100: '#BBDEFB',
  blue200: '#90CAF9',
  blue500: '#2196F3',
  blue700: '#1976D2',
  blue800: '#1565C0',
  blue900: '#0D47A1',
  text: '#1E293B',
  textSoft: '#64748B',
  textOnTint: '#475569',
  page: '#F8FAFC',
  pageClear: '#F8FAFC00',
  card: '#FFFFFF',
  track: '#F1F5F9',
  border: '#E2E8F0',
  disabled: '#CBD5E1',
  trackOnBlue: '#FFFFFF40',
  scrim: '#0F172A80',
  highlight: '#FDE68A',
  flame: '#F4631E',
  flameCore: '#FFB02E',
} as const;

export interface Tone {
  text: string;
  border: string;
  tint: string;
}

export const tone = {
  correct: { text: '#15803D', border: '#6BCF7A', tint: '#F0FDF4' },
  almost: { text: '#92400E', border: '#F4B942', tint: '#FFFBF0' },
  wrong: { text: '#B91C1C', border: '#F76C6C', tint: '#FEF2F2' },
  info: { text: color.blue800, border: color.blue200, tint: color.blue50 },
  quiet: { text: color.textOnTint, border: color.border, tint: color.track },
} as const satisfies Record<string, Tone>;

export const font = {
  medium: 'Quicksand_500Medium',
  semibold: 'Quicksand_600SemiBold',
  bold: 'Quicksand_700Bold',
} as const;
export type FontWeight = keyof typeof font;
export type FontSize = 12 | 14 | 16 | 18 | 20 | 22 | 24 | 28 | 32;

export const space = { xxs: 4, xs: 8, s: 12, m: 16, l: 20, xl: 24 } as const;
export const radius = { tag: 6, row: 12, card: 16, study: 20, tabBar: 28, full: 999 } as const;

export const shadow = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  study: '0 8px 16px rgba(15, 23, 42, 0.15)',
  tabBar: '0 4px 12px rgba(15, 23, 42, 0.08)',
} as const;

export const TOUCH_TARGET = 44;
export const WIDEST_COLUMN = 480;
/** What a tab's content keeps free at its end, above the safe area, for the floating bar. */
export const TAB_BAR_CLEARANCE = 112;
