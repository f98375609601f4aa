import { z } from 'zod';
import { ITEM_KINDS } from '../../authoring/drafts.ts';
import { timestampSchema } from '../common.ts';
import { createPageSchema } from './paging.ts';

const activityEntrySchema = z.object({
  id: z.int(),
  author: z.string(),
  action: z.enum([
    'created',
    'edited',
    'retired',
    'restored',
    'imported',
    'uploaded',
    'scheduled',
    'resolved',
    'granted',
    'revoked',
  ]),
  itemKind: z.enum(ITEM_KINDS).nullable().describe('Set when `subject` is the key of an item.'),
  subject: z.string(),
  detail: z.string(),
  createdAt: timestampSchema,
});

export const activityPageSchema = createPageSchema(activityEntrySchema);

export type ActivityEntry = z.infer<typeof activityEntrySchema>;
export type EditorAction = ActivityEntry['action'];
