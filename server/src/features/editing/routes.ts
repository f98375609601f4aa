import {
  drawingListSchema,
  drawingSchema,
  itemDetailSchema,
  itemListQuerySchema,
  itemPageSchema,
  itemReferenceSchema,
  saveItemRequestSchema,
  setActiveRequestSchema,
  testPlayRequestSchema,
} from '@droplight/core/contract/admin/items';
import { emptyReplySchema } from '@droplight/core/contract/common';
import { gradeResultSchema } from '@droplight/core/contract/grading';
import type { ServerContext } from '../../context.ts';
import type { App } from '../../http/feature.ts';
import { listDrawings } from './drawingQueries.ts';
import { getItemDetail } from './getItemDetail.ts';
import { gradeTestPlay } from './gradeTestPlay.ts';
import { listItems } from './listItems.ts';
import { saveItem } from './saveItem.ts';
import { setItemActive } from './setItemActive.ts';
import { uploadDrawing } from './uploadDrawing.ts';

export function registerEditingRoutes(app: App, context: ServerContext): void {
  const { db } = context;

  app.get(
    '/items',
    { schema: { querystring: itemListQuerySchema, response: { 200: itemPageSchema } } },
    ({ query }) => listItems(db, query),
  );

  app.get(
    '/items/:kind/:key',
    { schema: { params: itemReferenceSchema, response: { 200: itemDetailSchema } } },
    ({ params }) => getItemDetail(db, params),
  );

  app.put(
    '/items/:kind/:key',
    {
      schema: {
        params: itemReferenceSchema,
        body: saveItemRequestSchema,
        response: { 200: itemDetailSchema },
      },
    },
    ({ editor, params, body }) => saveItem(context, editor.id, params, body),
  );

  app.put(
    '/items/:kind/:key/active',
    {
      schema: {
        params: itemReferenceSchema,
        body: setActiveRequestSchema,
        response: { 200: emptyReplySchema },
      },
    },
    async ({ editor, params, body }) => {
      await setItemActive(context, editor.id, params, body.isActive);
      return {};
    },
  );

  app.post(
    '/test-plays',
    { schema: { body: testPlayRequestSchema, response: { 200: gradeResultSchema } } },
    ({ body }) => gradeTestPlay(context, body),
  );

  app.get('/drawings', { schema: { response: { 200: drawingListSchema } } }, async () => ({
    drawings: await listDrawings(db),
  }));

  app.post(
    '/drawings',
    { schema: { body: drawingSchema, response: { 200: drawingSchema } } },
    ({ editor, body }) => uploadDrawing(context, editor.id, body),
  );
}
