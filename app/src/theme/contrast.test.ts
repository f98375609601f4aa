import { DARK_THEME, LIGHT_THEME } from './index';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones }) => {
  const getLowestSurfaceContrast = (color) =>
    Math.min(
      ...[colors.page, colors.card, colors.inset].map((surface) =>
        calculateContrast(color, surface),
      ),
    );

  test.each(['heading', 'body', 'muted', 'link'])('%s text has 4.5:1 on every surface', (name) => {
    expect(getLowestSurfaceContrast(colors[name])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['controlOutline', 'accent'])('%s has 3:1 on every surface', (name) => {
    expect(getLowestSurfaceContrast(colors[name])).toBeGreaterThanOrEqual(3);
  });

  test.each(Object.keys(tones))('the %s ink has 4.5:1 on its tint', (name) => {
    expect(calculateContrast(tones[name].ink, tones[name].tint)).toBeGreaterThanOrEqual(4.5);
  });

  test.each([
    ['onDarkMuted', 'hero'],
    ['white', 'successFill'],
    ['white', 'dangerFill'],
    ['white', 'infoNotice'],
  ])('%s has 4.5:1 on %s', (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
