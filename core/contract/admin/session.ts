import { z } from 'zod';

export const CSRF_HEADER = 'x-csrf-token';

export const editorSessionSchema = z.object({
  email: z.string(),
  csrfToken: z.string().describe(`Send it as the ${CSRF_HEADER} header with every write.`),
});

export type EditorSession = z.infer<typeof editorSessionSchema>;
