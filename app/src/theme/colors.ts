/** Colors that are the same in both themes. */
export const BRAND_COLORS = {
  navy: '#1A2151',
  deepNavy: '#0D112B',
  lime: '#94C23C',
  limeGlow: '#B2EA47',
  paleLime: '#DFFFA0',
  white: '#FFFFFF',
  onDarkMuted: '#A2A4B1',
  onDarkSurface: 'rgba(255, 255, 255, 0.08)',
  onDarkBadge: 'rgba(255, 255, 255, 0.15)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  successFill: '#217F39',
  dangerFill: '#D60B00',
  backdropTop: '#0D1830',
  backdropMiddle: '#161B3D',
  backdropBottom: '#080C16',
  orbitOuter: '#252C5C',
  orbitInner: '#354088',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  page: '#F8F9FC',
  card: '#FFFFFF',
  inset: '#F2F2F7',
  hairline: '#E5E5EA',
  track: '#E5E5EA',
  hero: '#0D112B',
  loadingBlock: '#E5E7EB',
  loadingHighlight: '#F4F5F7',
  heading: '#1A2151',
  body: '#48484A',
  muted: '#66666B',
  link: '#5C7825',
  controlOutline: '#8B8B91',
  accent: '#6C8E2C',
  infoNotice: '#1A2151',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...BRAND_COLORS,
  page: '#0D112B',
  card: '#161B3D',
  inset: '#252C5C',
  hairline: '#2D3672',
  track: '#252C5C',
  hero: '#252C5C',
  loadingBlock: '#252C5C',
  loadingHighlight: '#2D3672',
  heading: '#F8F9FC',
  body: '#D5D8E8',
  muted: '#A2A4B1',
  link: '#B2EA47',
  controlOutline: '#6673C3',
  accent: '#94C23C',
  infoNotice: '#354088',
};
