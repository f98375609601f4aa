import { randomUUID } from 'node:crypto';
import { seedEditor } from '../../dev/seed/seedEditor.ts';
import { writeSpreadsheet } from '../src/features/spreadsheets/writeSpreadsheet.ts';

/** Creates an editor, signs in, and returns a client for the paths under /admin/api. */
export async function signInNewEditor({ app, context }) {
  const login = {
    email: `editor-${randomUUID().slice(0, 6)}@example.com`,
    password: 'a-long-password',
  };
  await seedEditor(context, login);
  const session = await app.inject({ method: 'POST', url: '/admin/api/session', payload: login });
  const [{ name, value }] = session.cookies;
  const sessionHeaders = { cookie: `${name}=${value}`, 'x-csrf-token': session.json().csrfToken };

  async function send(method, path, payload, headers) {
    const response = await app.inject({
      method,
      url: `/admin/api${path}`,
      payload,
      headers: { ...sessionHeaders, ...headers },
    });
    const isJson = response.headers['content-type'].includes('json');
    return { status: response.statusCode, body: isJson ? response.json() : response.rawPayload };
  }

  const read = async (path) => (await send('GET', path)).body;

  const importFile = (fileName, content, isDryRun = false) =>
    send('POST', `/import?fileName=${fileName}&dryRun=${isDryRun}`, Buffer.from(content), {
      'content-type': 'application/octet-stream',
    });

  return {
    ...login,
    send,
    read,
    importFile,
    importRows: async (rows) =>
      (await importFile('rows.csv', await writeSpreadsheet(rows, 'csv'))).body,
    setActive: (itemPath, isActive) => send('PUT', `/items/${itemPath}/active`, { isActive }),

    /** Saves `changes` over the current version of `itemPath`, such as "question/a5-c-001". */
    async editItem(itemPath, changes) {
      const { version, draft } = await read(`/items/${itemPath}`);
      return send('PUT', `/items/${itemPath}`, {
        baseVersion: version,
        draft: { ...draft, ...changes },
      });
    },

    /** Returns the authored key of the item with the UUID `itemId`. */
    async getKey(itemId) {
      const { rows } = await context.pool.query('select key from content_items where id = $1', [
        itemId,
      ]);
      return rows[0].key;
    },
  };
}

/** Raises the count of the area's first focus area until it needs every one of its exam questions. */
export async function exhaustExamPool(editor, areaCode) {
  const area = (await editor.read('/areas')).areas.find(({ code }) => code === areaCode);
  const [focusArea] = area.focusAreas;
  area.fullTestLength += focusArea.counts.exam - focusArea.questionCount;
  focusArea.questionCount = focusArea.counts.exam;
  await editor.send('PUT', `/areas/${areaCode}`, area);
  return (await editor.read(`/items?kind=question&pool=exam&focusArea=${focusArea.code}`)).rows;
}
