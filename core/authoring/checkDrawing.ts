import { DOMParser, onWarningStopParsing, type Element, type Node } from '@xmldom/xmldom';
import { DRAWING_PALETTE } from '../rules/drawingPalette.ts';
import { normalizeText } from '../rules/text.ts';
import { createError, type ContentProblem } from './problems.ts';

export const MAX_DRAWING_LENGTH = 30_000;
const MAX_NESTING_DEPTH = 12;

// Allow-lists exclude scripts, styles, event handlers and every form of link.
const ALLOWED_ELEMENTS = new Set(
  'svg g path line polyline polygon rect circle ellipse text tspan'.split(' '),
);
const ALLOWED_ATTRIBUTES = new Set(
  `xmlns version viewBox d x y x1 y1 x2 y2 cx cy r rx ry dx dy width height points transform
   fill fill-rule fill-opacity opacity stroke stroke-width stroke-opacity stroke-linecap
   stroke-linejoin stroke-dasharray stroke-dashoffset font-size font-weight text-anchor`.split(
    /\s+/,
  ),
);
const ALLOWED_COLORS = new Set<string>(['none', ...Object.values(DRAWING_PALETTE)]);

function listAttributeErrors(element: Element): string[] {
  return Array.from(element.attributes).flatMap(({ name, value }) => {
    if (!ALLOWED_ATTRIBUTES.has(name)) return [`The attribute "${name}" is not allowed.`];
    if ((name === 'fill' || name === 'stroke') && !ALLOWED_COLORS.has(value)) {
      return [`The color "${value}" is not one of: ${[...ALLOWED_COLORS].join(', ')}.`];
    }
    return [];
  });
}

function listNodeErrors(node: Node, depth: number): string[] {
  if (node.nodeType === node.TEXT_NODE) return [];
  if (node.nodeType !== node.ELEMENT_NODE || !ALLOWED_ELEMENTS.has(node.nodeName)) {
    return [`"${node.nodeName}" is not allowed in a drawing.`];
  }
  if (depth > MAX_NESTING_DEPTH) return [`Nest groups at most ${MAX_NESTING_DEPTH} deep.`];
  return [
    ...listAttributeErrors(node as Element),
    ...Array.from(node.childNodes).flatMap((child) => listNodeErrors(child, depth + 1)),
  ];
}

function listDrawingErrors(svg: string): string[] {
  if (svg.length > MAX_DRAWING_LENGTH)
    return [`A drawing can have at most ${MAX_DRAWING_LENGTH} characters.`];
  let document;
  try {
    document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
      svg,
      'image/svg+xml',
    );
  } catch {
    return ['This is not a well-formed SVG file.'];
  }
  const root = document.documentElement;
  if (
    root?.nodeName !== 'svg' ||
    !/^0 0 [1-9]\d* [1-9]\d*$/.test(root.getAttribute('viewBox') ?? '')
  ) {
    return ['The drawing must be an svg element with a viewBox such as "0 0 320 200".'];
  }
  return Array.from(document.childNodes).flatMap((node) => listNodeErrors(node, 0));
}

export function checkDrawing(svg: string): ContentProblem[] {
  return [...new Set(listDrawingErrors(svg))].map((message) => createError('svg', message));
}

/**
 * Removes the XML declaration and comments that drawing programs add, and uppercases hex colors.
 * This is not a sanitizer: pass the result to `checkDrawing`.
 */
export function normalizeDrawing(svg: string): string {
  return normalizeText(svg)
    .replace(/^<\?xml [^>]*\?>|<!--[^<>]*-->/g, '')
    .replace(/#[0-9a-f]{6}(?=["'])/gi, (color) => color.toUpperCase())
    .trim();
}
