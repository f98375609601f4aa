import type { Drawing } from '@droplight/core/authoring/areaContent';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/client.ts';
import { drawings } from '../content/tables.ts';

export function listDrawings(db: Database): Promise<Drawing[]> {
  return db.select({ id: drawings.id, svg: drawings.svg }).from(drawings).orderBy(drawings.id);
}

export async function findDrawing(db: Database, id: string): Promise<Drawing | undefined> {
  const [drawing] = await db.select().from(drawings).where(eq(drawings.id, id));
  return drawing;
}

export async function insertDrawing(db: Database, drawing: Drawing): Promise<void> {
  await db.insert(drawings).values({ ...drawing, isEdited: true });
}
