import {
  DARK_THEME,
  FONT_FAMILIES,
  LIGHT_THEME,
  type AppTheme,
  type ToneName,
} from '@droplight/app/src/theme';
import type { CSSProperties } from 'react';

function applyTheme({ colors, tones, shadows }: AppTheme): void {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(colors)) style.setProperty(`--${name}`, color);
  for (const [name, { ink, tint }] of Object.entries(tones)) {
    style.setProperty(`--${name}-ink`, ink);
    style.setProperty(`--${name}-tint`, tint);
  }
  for (const [name, family] of Object.entries(FONT_FAMILIES)) {
    style.setProperty(`--font-${name}`, `${family}, system-ui, sans-serif`);
  }
  style.setProperty('--shadow-card', shadows.card ?? 'none');
  style.setProperty('--shadow-raised', shadows.notice ?? 'none');
}

/** Publishes the app's theme as CSS custom properties, light or dark as the system prefers. */
export function followSystemTheme(): void {
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  const applyCurrentTheme = (): void => applyTheme(darkScheme.matches ? DARK_THEME : LIGHT_THEME);
  darkScheme.addEventListener('change', applyCurrentTheme);
  applyCurrentTheme();
}

export function getToneStyle(tone: ToneName): CSSProperties {
  return { color: `var(--${tone}-ink)`, backgroundColor: `var(--${tone}-tint)` };
}
