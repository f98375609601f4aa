/** A foreground and a background with at least 4.5:1 contrast. Do not apply opacity to either. */
export interface Tone {
  ink: string;
  tint: string;
}

export const LIGHT_TONES = {
  primary: { ink: '#1A2151', tint: '#94C23C' },
  strong: { ink: '#FFFFFF', tint: '#1A2151' },
  soft: { ink: '#1A2151', tint: '#DFFFA0' },
  neutral: { ink: '#1A2151', tint: '#F2F2F7' },
  selected: { ink: '#1A2151', tint: '#F5FBEA' },
  success: { ink: '#217F39', tint: '#E8F8EC' },
  danger: { ink: '#D60B00', tint: '#FFE5E5' },
  warning: { ink: '#92400E', tint: '#FEF3C7' },
  info: { ink: '#5C527F', tint: '#F5F3FF' },
  ai: { ink: '#7C3AED', tint: '#F5F3FF' },
  A1: { ink: '#0069DC', tint: '#E5F1FF' },
  A2: { ink: '#A236D9', tint: '#F6ECFB' },
  A3: { ink: '#A0522D', tint: '#F8F3EE' },
  A4: { ink: '#217F39', tint: '#E8F8EC' },
  A5: { ink: '#DB002A', tint: '#FFEAEE' },
  A6: { ink: '#A25F00', tint: '#FFF3E0' },
  A7: { ink: '#1476A4', tint: '#E5F8FF' },
  A8: { ink: '#5856D6', tint: '#EEF4FF' },
};

export type ToneName = keyof typeof LIGHT_TONES;

export const DARK_TONES: Record<ToneName, Tone> = {
  primary: { ink: '#1A2151', tint: '#94C23C' },
  strong: { ink: '#0D112B', tint: '#DFFFA0' },
  soft: { ink: '#DFFFA0', tint: '#2A363D' },
  neutral: { ink: '#F8F9FC', tint: '#252C5C' },
  selected: { ink: '#F8F9FC', tint: '#2A363D' },
  success: { ink: '#34C759', tint: '#1B3741' },
  danger: { ink: '#FF635A', tint: '#3B203B' },
  warning: { ink: '#FDE68A', tint: '#3B2F33' },
  info: { ink: '#D5CCF5', tint: '#262059' },
  ai: { ink: '#AC81F4', tint: '#262059' },
  A1: { ink: '#3B99FF', tint: '#122A5C' },
  A2: { ink: '#C17AE6', tint: '#2E2457' },
  A3: { ink: '#D2845F', tint: '#2C243A' },
  A4: { ink: '#34C759', tint: '#1B3741' },
  A5: { ink: '#FF5F7D', tint: '#3B1E41' },
  A6: { ink: '#FF9500', tint: '#3B2F33' },
  A7: { ink: '#32ADE6', tint: '#1A3258' },
  A8: { ink: '#908EE4', tint: '#212455' },
};
