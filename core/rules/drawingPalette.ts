/** The colors that a drawing's SVG may use. The app maps each role to the active theme. */
export const DRAWING_PALETTE = {
  ink: '#1A2151',
  muted: '#66666B',
  paper: '#FFFFFF',
  shading: '#E5E5EA',
  red: '#D60B00',
  blue: '#0069DC',
  green: '#217F39',
  amber: '#A25F00',
} as const;
