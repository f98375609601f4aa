import { authoredFigureSchema, type Figure } from '@droplight/core/contract/figures';
import { useDrawingsQuery } from '../../../api/queries';
import { omitNullProperties } from '../formValues';

/** Returns a function that makes a form's figure drawable, or gives undefined while it is invalid. */
export function useFigureResolver(): (formFigure: unknown) => Figure | undefined {
  const drawings = useDrawingsQuery().data?.drawings;
  return (formFigure) => {
    const figure = authoredFigureSchema.safeParse(omitNullProperties(formFigure)).data;
    if (figure?.kind !== 'drawing') return figure;
    const drawing = drawings?.find(({ id }) => id === figure.drawingId);
    return drawing && { ...figure, svg: drawing.svg };
  };
}
