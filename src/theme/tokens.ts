import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  page: '#FFF8E7',
  card: '#FFFEFA',
  /** Behind product photos, most of which are shot on pure white. */
  photo: '#FFFFFF',
  ink: '#1A1A1D',
  quiet: '#5F6673',
  /** Decoration only: too light for text. */
  faint: '#9CA3AF',
  hairline: '#E6DFCB',
  wash: '#F3EBD5',
  scrim: 'rgba(26, 26, 29, 0.5)',
  /** Under the finger on a filled button. */
  rippleOnDark: 'rgba(255, 254, 250, 0.2)',
  clear: 'transparent',
} as const;

export const tones = {
  green: { dot: '#22C55E', tint: '#DCFCE7', text: '#166534' },
  amber: { dot: '#F59E0B', tint: '#FEF3C7', text: '#92400E' },
  red: { dot: '#EF4444', tint: '#FEE2E2', text: '#B91C1C' },
  blue: { dot: '#3B82F6', tint: '#DBEAFE', text: '#1E40AF' },
  grey: { dot: colors.faint, tint: '#ECEBE6', text: '#4B5563' },
} as const;

export type Tone = keyof typeof tones;

/** Grounds for wishes and lists that have no picture. */
export const pastels = ['#FBE3CF', '#F9EDB8', '#DDEBD0', '#D6E7EE', '#F7DADB', '#E9E0D0'] as const;

export const tagColors = {
  Red: tones.red.dot,
  Amber: tones.amber.dot,
  Green: tones.green.dot,
  Blue: tones.blue.dot,
  Pink: '#EC4899',
  Black: colors.ink,
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = {
  touch: 44,
  field: 48,
  dot: 8,
  icon: 22,
  smallIcon: 16,
  thumbnail: 72,
  smallThumbnail: 36,
  editorPicture: 96,
  detailPicture: 280,
  banner: 50,
  /** The least width of a tile in a grid of more than two columns. */
  tile: 160,
  /** The same for compact tiles, beyond three columns. */
  compactTile: 104,
  sheet: 480,
  column: 640,
} as const;

export const fonts = { heading: 'Overlock_900Black', body: 'Shanti_400Regular' } as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const type = {
  display: face(fonts.heading, 32, 38),
  title: face(fonts.heading, 24, 30),
  heading: face(fonts.heading, 20, 26),
  subheading: face(fonts.heading, 18, 24),
  strong: face(fonts.heading, 16, 20),
  label: face(fonts.heading, 14, 16),
  body: face(fonts.body, 16, 22),
  small: face(fonts.body, 14, 20),
  caption: face(fonts.body, 12, 16),
} satisfies Record<string, TextStyle>;

export const outline = { borderWidth: 1, borderColor: colors.ink } satisfies ViewStyle;

export const fieldBox = {
  ...outline,
  minHeight: sizes.field,
  borderRadius: radius.md,
  backgroundColor: colors.card,
} satisfies ViewStyle;

export const cardBox = {
  ...outline,
  borderRadius: radius.card,
  backgroundColor: colors.card,
} satisfies ViewStyle;

export const cardShadow = { boxShadow: '2px 3px 0 rgba(26, 26, 29, 0.16)' } satisfies ViewStyle;

export const row = { flexDirection: 'row', alignItems: 'center' } satisfies ViewStyle;

export const centered = { alignItems: 'center', justifyContent: 'center' } satisfies ViewStyle;

/** Keeps a page of text readable on a tablet. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
} satisfies ViewStyle;

/** Of cards: two, and more where each gets a tile's width. */
export function columnsIn(width: number): number {
  return Math.max(2, Math.floor((width - spacing.md) / (sizes.tile + spacing.md)));
}
