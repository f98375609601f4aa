// Apple's and Google's sign-in button guidelines fix these colors.

export const LIGHT_PROVIDER_COLORS = {
  apple: { fill: '#000000', outline: '#000000', ink: '#FFFFFF' },
  google: { fill: '#FFFFFF', outline: '#747775', ink: '#1F1F1F' },
};

export const DARK_PROVIDER_COLORS: typeof LIGHT_PROVIDER_COLORS = {
  apple: { fill: '#FFFFFF', outline: '#FFFFFF', ink: '#000000' },
  google: { fill: '#131314', outline: '#8E918F', ink: '#E3E3E3' },
};

export const GOOGLE_LOGO_COLORS = {
  red: '#EA4335',
  yellow: '#FBBC05',
  green: '#34A853',
  blue: '#4285F4',
};
