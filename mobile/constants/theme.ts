import { StyleSheet } from 'react-native';

export const color = {
  page: '#14181F',
  card: '#1C212B',
  cardFooter: '#181D25',
  raised: '#252C3A',
  rule: '#313843',
  inputEdge: '#6B7585',
  text: '#F8F8F8',
  muted: '#8A94A3',
  /** Muted text on pills and raised rows, where `muted` lacks contrast. */
  mutedBright: '#A3ACBA',
  onFill: '#14181F',
  accent: '#A370F7',
  accentBright: '#C4A3FA',
  accentHalo: 'rgba(163, 112, 247, 0.22)',
  success: '#28A745',
  warning: '#FFC107',
  danger: '#F87171',
  dangerGround: '#3D2A33',
  moving: '#6CB4FF',
  photoGround: '#46536B',
  black: '#000000',
  scrim: 'rgba(0, 0, 0, 0.6)',
  photoShade: 'rgba(0, 0, 0, 0.9)',
} as const;

export const toneColor = {
  neutral: color.mutedBright,
  accent: color.accent,
  success: color.success,
  warning: color.warning,
  danger: color.danger,
  moving: color.moving,
} as const;
export type Tone = keyof typeof toneColor;

export const space = { xs: 4, sm: 8, md: 12, card: 15, gutter: 20, xl: 32 } as const;
export const radius = { small: 8, card: 12, pill: 20 } as const;
export const size = { target: 44, field: 50, glove: 52, ring: 56, form: 640, page: 1200, wide: 900 } as const;

export const text = StyleSheet.create({
  title: { color: color.text, fontSize: 24, fontWeight: '700' },
  section: { color: color.text, fontSize: 20, fontWeight: '600' },
  strong: { color: color.text, fontSize: 16, fontWeight: '600' },
  body: { color: color.text, fontSize: 16 },
  muted: { color: color.muted, fontSize: 14 },
  label: { color: color.mutedBright, fontSize: 14, fontWeight: '600' },
  caption: { color: color.muted, fontSize: 12 },
  overline: { color: color.mutedBright, fontSize: 13, fontWeight: '600', textTransform: 'uppercase' },
  link: { color: color.accent, fontSize: 16, fontWeight: '600' },
  error: { color: color.danger, fontSize: 14 },
});

export const layout = StyleSheet.create({
  // Without minWidth, a browser lets one long word push its neighbours off the screen.
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  formWidth: { width: '100%', maxWidth: size.form, alignSelf: 'center' },
  pageWidth: { width: '100%', maxWidth: size.page, alignSelf: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
