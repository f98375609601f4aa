import type { Drawing } from '@droplight/core/authoring/areaContent';
import { checkDrawing, normalizeDrawing } from '@droplight/core/authoring/checkDrawing';
import type { ServerContext } from '../../context.ts';
import { runInTransaction } from '../../database/client.ts';
import { ApiError } from '../../http/apiError.ts';
import { lockContent } from '../content/queries.ts';
import { logEditorAction } from '../editors/activityQueries.ts';
import { findDrawing, insertDrawing } from './drawingQueries.ts';

/** Adds a drawing to the library. It never replaces one, since other items may use it. */
export async function uploadDrawing(
  { pool, clock }: ServerContext,
  editorId: string,
  upload: Drawing,
): Promise<Drawing> {
  const drawing = { id: upload.id, svg: normalizeDrawing(upload.svg) };
  const problems = checkDrawing(drawing.svg);
  if (problems.length > 0) {
    throw new ApiError(400, 'invalid_drawing', problems.map(({ message }) => message).join(' '));
  }

  await runInTransaction(pool, async (tx) => {
    await lockContent(tx);
    const existing = await findDrawing(tx, drawing.id);
    if (existing?.svg === drawing.svg) return;
    if (existing) {
      const message = `Another drawing is named ${drawing.id}. Rename your file and upload it again.`;
      throw new ApiError(409, 'drawing_exists', message);
    }
    await insertDrawing(tx, drawing);
    await logEditorAction(tx, {
      editorId,
      action: 'uploaded',
      subject: drawing.id,
      createdAt: clock.now(),
    });
  });
  return drawing;
}
