export const LIGHT_SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.03)',
  tabDock: '0 8px 24px rgba(148, 194, 60, 0.22)',
  notice: '0 4px 12px rgba(0, 0, 0, 0.16)',
};

export type ThemeShadows = Partial<typeof LIGHT_SHADOWS>;

export const DARK_SHADOWS: ThemeShadows = {};
