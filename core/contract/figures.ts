import { z } from 'zod';
import { createTextSchema } from './common.ts';

const labelSchema = createTextSchema(1, 80);
const unitSchema = createTextSchema(0, 24);
const sharedFields = {
  alt: createTextSchema(1, 1200),
  caption: createTextSchema(1, 240).optional(),
};

const meterFigureSchema = z.strictObject({
  kind: z.literal('meter'),
  ...sharedFields,
  readings: z
    .array(z.strictObject({ label: labelSchema, value: createTextSchema(1, 8), unit: unitSchema }))
    .min(1)
    .max(4),
});

const gaugeSchema = z
  .strictObject({
    label: labelSchema,
    value: z.number(),
    min: z.number(),
    max: z.number(),
    unit: unitSchema,
    swingTo: z.number().optional(),
  })
  .refine(
    ({ min, max, value, swingTo = value }) =>
      min < max && Math.min(value, swingTo) >= min && Math.max(value, swingTo) <= max,
    'The reading must lie between the minimum and the maximum.',
  );

const gaugesFigureSchema = z.strictObject({
  kind: z.literal('gauges'),
  ...sharedFields,
  gauges: z.array(gaugeSchema).min(1).max(3),
});

const tableFigureSchema = z
  .strictObject({
    kind: z.literal('table'),
    ...sharedFields,
    columns: z.array(createTextSchema(0, 80)).min(2).max(6),
    rows: z
      .array(z.array(createTextSchema(0, 80)).max(6))
      .min(1)
      .max(10),
  })
  .refine(
    ({ columns, rows }) => rows.every((row) => row.length === columns.length),
    'Every row needs one cell per column.',
  );

const barSchema = z.strictObject({ label: labelSchema, value: z.number().min(0) });

const barsFigureSchema = z.strictObject({
  kind: z.literal('bars'),
  ...sharedFields,
  unit: unitSchema,
  bars: z.array(barSchema).min(2).max(10),
  limit: barSchema.optional(),
});

const traceSchema = z.strictObject({
  label: labelSchema,
  points: z
    .array(z.tuple([z.number(), z.number()]))
    .min(2)
    .max(200),
});

const waveformFigureSchema = z.strictObject({
  kind: z.literal('waveform'),
  ...sharedFields,
  xLabel: labelSchema,
  yLabel: labelSchema,
  traces: z.array(traceSchema).min(1).max(3),
});

const drawingReferenceSchema = z.strictObject({
  kind: z.literal('drawing'),
  ...sharedFields,
  drawingId: labelSchema,
});

const dataFigureSchemas = [
  meterFigureSchema,
  gaugesFigureSchema,
  tableFigureSchema,
  barsFigureSchema,
  waveformFigureSchema,
] as const;

/** A figure as authors write it: a drawing is referenced by id. */
export const authoredFigureSchema = z.discriminatedUnion('kind', [
  ...dataFigureSchemas,
  drawingReferenceSchema,
]);

/** A figure as stored in a revision and sent to the app: a drawing includes its SVG. */
export const figureSchema = z.discriminatedUnion('kind', [
  ...dataFigureSchemas,
  drawingReferenceSchema.extend({ svg: z.string() }),
]);

export type AuthoredFigure = z.infer<typeof authoredFigureSchema>;
export type Figure = z.infer<typeof figureSchema>;
export type FigureOfKind<Kind extends Figure['kind']> = Extract<Figure, { kind: Kind }>;
