import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIRECTORY } from './paths.ts';

const NAVY = '#1A2151';
const GRID_SIZE = 48;
const MARK_SVG = readFileSync(join(APP_DIRECTORY, 'assets/mark.svg'), 'utf8');

function drawMark(scale: number, markSvg = MARK_SVG): string {
  const offset = (GRID_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${markSvg}</g>`;
}

/** Draws the mark in white with a transparent cage, for icons that Android tints. */
function drawSilhouette(scale: number): string {
  const maskSvg = MARK_SVG.replace(/#\w{6}/g, (color) => (color === NAVY ? 'black' : 'white'));
  return `<mask id="mark">${drawMark(scale, maskSvg)}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#mark)"/>`;
}

function drawTile(cornerRadius: number): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${NAVY}"/>`;
}

function composeSvg(...layers: string[]): string {
  return `<svg viewBox="0 0 ${GRID_SIZE} ${GRID_SIZE}" display="block">${layers.join('')}</svg>`;
}

export const ICON_ARTWORK = {
  square: composeSvg(drawTile(0), drawMark(0.94)),
  rounded: composeSvg(drawTile(12), drawMark(1)),
  circle: composeSvg(drawTile(GRID_SIZE / 2), drawMark(0.9)),
  // Launchers may crop an adaptive icon's 108 dp layers to the central 66 dp circle.
  adaptiveForeground: composeSvg(drawMark(0.62)),
  adaptiveMonochrome: composeSvg(drawSilhouette(0.62)),
  notification: composeSvg(drawSilhouette(1.12)),
};
