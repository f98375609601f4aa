import type { AuthoredFigure, Figure } from '@droplight/core/contract/figures';
import { ApiError } from '../../http/apiError.ts';
import type { AuthoredItem, ContentKind, StoredContent } from './types.ts';

function embedDrawing(
  figure: AuthoredFigure | undefined,
  svgById: Map<string, string>,
): Figure | undefined {
  if (figure?.kind !== 'drawing') return figure;
  const svg = svgById.get(figure.drawingId);
  if (!svg)
    throw new ApiError(400, 'unknown_drawing', `There is no drawing "${figure.drawingId}".`);
  return { ...figure, svg };
}

/** Copies each referenced SVG into the content, so that a revision never changes appearance. */
export function embedDrawings(
  { kind, content }: AuthoredItem,
  svgById: Map<string, string>,
): StoredContent[ContentKind] {
  switch (kind) {
    case 'question':
      return { ...content, figure: embedDrawing(content.figure, svgById) };
    case 'scenario':
      return {
        ...content,
        steps: content.steps.map((step) => ({
          ...step,
          figure: embedDrawing(step.figure, svgById),
        })),
      };
    case 'flashcard':
      return content;
  }
}
