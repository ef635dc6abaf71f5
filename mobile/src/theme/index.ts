import { Platform, type TextStyle } from 'react-native';

export const colors = {
  primary: '#0F4C81',
  navy: '#0A2540',
  primaryTint: '#E8EFF7',
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E5E7EB',
  outline: '#808A99',
  text: '#111827',
  muted: '#5B6472',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#D3DFEC',
  /** A raised patch on the primary colour or the gradient. */
  onPrimaryVeil: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(10, 37, 64, 0.5)',
  /** Behind a fullscreen photo or the camera. */
  stage: '#000000',
} as const;

export const gradient = [colors.navy, colors.primary] as const;

/** `text` reads on white and on `tint`; `bright` is for decoration only. */
export const tones = {
  primary: { text: '#0F4C81', tint: '#E8EFF7', bright: '#0F4C81' },
  success: { text: '#047857', tint: '#ECFDF5', bright: '#10B981' },
  warning: { text: '#92400E', tint: '#FEF3C7', bright: '#F59E0B' },
  danger: { text: '#B91C1C', tint: '#FEE2E2', bright: '#EF4444' },
  orange: { text: '#C2410C', tint: '#FFF1E8', bright: '#F97316' },
  blue: { text: '#2563EB', tint: '#EFF6FF', bright: '#3B82F6' },
  purple: { text: '#9333EA', tint: '#F5F0FF', bright: '#A855F7' },
  teal: { text: '#0F766E', tint: '#E6F7F5', bright: '#14B8A6' },
  muted: { text: '#5B6472', tint: '#F1F5F9', bright: '#94A3B8' },
} as const;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 10, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const sizes = {
  /** The least height and width of anything that can be tapped. */
  target: 48,
  column: 900,
  formColumn: 640,
  sidebar: 288,
  /** From this window width, a sidebar replaces the bottom slots. */
  wide: 1000,
} as const;

export const shadows = {
  card: { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 8px 18px rgba(15, 76, 129, 0.35)' },
  bar: { boxShadow: '0 -4px 18px rgba(15, 23, 42, 0.08)' },
} as const;

export const fontFamily = Platform.select({
  web: 'Inter, system-ui, sans-serif',
  default: 'Inter',
});

const face = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '600' | '700',
  letterSpacing = 0,
): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
  letterSpacing,
});

export const typography = {
  display: face(34, 40, '700', -0.6),
  title: face(24, 30, '700', -0.4),
  subtitle: face(18, 24, '700', -0.2),
  section: face(15, 20, '700', -0.1),
  strong: face(15, 21, '600'),
  body: face(15, 21, '400'),
  label: face(13, 18, '600'),
  small: face(13, 18, '400'),
  tag: face(12, 16, '600'),
  caption: face(12, 16, '400'),
  // Safari zooms the page when a field's text is under 16 px.
  input: face(16, 22, '400'),
} as const;

export type TextVariant = keyof typeof typography;
