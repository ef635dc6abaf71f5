import { colors, tones } from '../theme';

export const BUTTON_LOOKS = {
  primary: { ground: colors.primary, ink: colors.onPrimary },
  tinted: { ground: colors.primaryTint, ink: colors.primary },
  text: { ground: 'transparent', ink: colors.primary },
  danger: { ground: tones.danger.text, ink: colors.onPrimary },
  dangerTinted: { ground: tones.danger.tint, ink: tones.danger.text },
  dangerText: { ground: 'transparent', ink: tones.danger.text },
  quiet: { ground: 'transparent', ink: colors.muted },
  onPrimary: { ground: colors.onPrimaryVeil, ink: colors.onPrimary },
} as const;

export type ButtonVariant = keyof typeof BUTTON_LOOKS;
