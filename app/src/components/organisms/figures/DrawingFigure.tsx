import type { FigureOfKind } from '@droplight/core/contract/figures';
import { DRAWING_PALETTE } from '@droplight/core/rules/drawingPalette';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { SVG_FONTS, replaceMissingGlyphs, useAppTheme, type AppTheme } from '../../../theme';

function applyColors(svg: string, { colors, tones }: AppTheme): string {
  const themedColors: Record<string, string> = {
    [DRAWING_PALETTE.ink]: colors.heading,
    [DRAWING_PALETTE.muted]: colors.muted,
    [DRAWING_PALETTE.paper]: colors.card,
    [DRAWING_PALETTE.shading]: colors.hairline,
    [DRAWING_PALETTE.red]: tones.danger.ink,
    [DRAWING_PALETTE.blue]: tones.A1.ink,
    [DRAWING_PALETTE.green]: tones.success.ink,
    [DRAWING_PALETTE.amber]: tones.A6.ink,
  };
  return svg.replace(/#[0-9A-F]{6}/g, (color) => themedColors[color] ?? color);
}

function formatFontAttributes(isBold: boolean): string {
  const { fontFamily, fontWeight } = isBold ? SVG_FONTS.bold : SVG_FONTS.medium;
  return `font-family="${fontFamily}" font-weight="${fontWeight}"`;
}

function applyFonts(svg: string): string {
  return replaceMissingGlyphs(svg)
    .replace(/font-weight=["'](\w+)["']/g, (_attribute, weight: string) =>
      formatFontAttributes(weight === 'bold' || Number(weight) >= 600),
    )
    .replace(/(<svg[^>]*>)([\s\S]*)<\/svg>/, `$1<g ${formatFontAttributes(false)}>$2</g></svg>`);
}

function getAspectRatio(svg: string): number {
  const [, width = 1, height = 1] = /viewBox=["']0 0 (\d+) (\d+)/.exec(svg) ?? [];
  return Number(width) / Number(height);
}

export function DrawingFigure({ figure }: { figure: FigureOfKind<'drawing'> }): ReactElement {
  const theme = useAppTheme();
  return (
    <View style={{ width: '100%', aspectRatio: getAspectRatio(figure.svg) }}>
      <SvgXml xml={applyFonts(applyColors(figure.svg, theme))} width="100%" height="100%" />
    </View>
  );
}
