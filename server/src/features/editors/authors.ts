/** The author of changes made by server commands. No account has this id. */
export const COMMAND_LINE_EDITOR_ID = '00000000-0000-0000-0000-000000000000';

export interface Author {
  /** Null for a revision loaded from content/. */
  editorId: string | null;
  email: string | null;
}

export function getAuthorName({ editorId, email }: Author): string {
  return email ?? (editorId === COMMAND_LINE_EDITOR_ID ? 'Command line' : 'Content files');
}
