import { randomUUID } from 'node:crypto';
import { addDays, getUtcDate } from '@droplight/core/rules/time';
import { getFirstRow } from '@droplight/server/database/client';
import { SAMPLE_LOGIN } from './publicSamples.ts';
import { getLibraryScenario } from './scenarioSamples.ts';
import { signInEditor } from '../seed/signInEditor.ts';
import type { RouteSample } from './types.ts';

const QUESTION_PARAMS = { kind: 'question', key: 'a6-b-001' };
const IMPORT_TEXT = [
  'ID,Focus area,Question,A,B,C,D,Answer,Explanation',
  'sample-1,A5.C,What measures rotor runout?,A dial indicator,A micrometer,A ruler,A feeler gauge,A,It reads wobble.',
].join('\n');

const SAMPLES: Omit<RouteSample, 'access'>[] = [
  { route: 'GET /admin/api/session' },
  {
    route: 'DELETE /admin/api/session',
    prepare: async ({ server }) => ({ headers: await signInEditor(server, SAMPLE_LOGIN) }),
  },
  { route: 'GET /admin/api/activity', prepare: () => ({ query: { page: 1 } }) },
  { route: 'GET /admin/api/areas' },
  {
    route: 'PUT /admin/api/areas/:code',
    async prepare({ callRoute }) {
      const { areas } = await callRoute<{ areas: object[] }>('GET /admin/api/areas');
      return { params: { code: 'A1' }, body: areas[0] };
    },
  },
  { route: 'GET /admin/api/calendar', prepare: () => ({ query: { month: '2030-01' } }) },
  {
    route: 'PUT /admin/api/calendar/:date',
    prepare: () => ({ params: { date: addDays(getUtcDate(Date.now()), 7) }, body: { key: null } }),
  },
  {
    route: 'GET /admin/api/items',
    prepare: () => ({ query: { kind: 'question', search: 'rotor', page: 1 } }),
  },
  { route: 'GET /admin/api/items/:kind/:key', prepare: () => ({ params: QUESTION_PARAMS }) },
  {
    route: 'PUT /admin/api/items/:kind/:key',
    async prepare({ callRoute }) {
      const item = await callRoute<{ version: number; draft: object }>(
        'GET /admin/api/items/:kind/:key',
        { params: QUESTION_PARAMS },
      );
      return {
        params: QUESTION_PARAMS,
        body: { baseVersion: item.version, draft: { ...item.draft, topic: randomUUID() } },
      };
    },
  },
  {
    route: 'PUT /admin/api/items/:kind/:key/active',
    prepare: () => ({ params: QUESTION_PARAMS, body: { isActive: true } }),
  },
  {
    route: 'POST /admin/api/test-plays',
    async prepare(fixture) {
      const { content } = await getLibraryScenario(fixture);
      const { draft } = await fixture.callRoute<{ draft: object }>(
        'GET /admin/api/items/:kind/:key',
        { params: { kind: 'scenario', key: content.id } },
      );
      const stepsTaken = content.steps
        .slice(0, 5)
        .map(({ testId, expertReason }) => ({ testId, justification: expertReason }));
      return { body: { draft, stepsTaken, chosenCause: content.rootCause } };
    },
  },
  { route: 'GET /admin/api/drawings' },
  {
    route: 'POST /admin/api/drawings',
    prepare: () => ({
      body: {
        id: randomUUID(),
        svg: '<svg viewBox="0 0 320 200"><circle r="9" fill="#1A2151"/></svg>',
      },
    }),
  },
  { route: 'GET /admin/api/reports', prepare: () => ({ query: { status: 'open', page: 1 } }) },
  {
    route: 'POST /admin/api/reports/:id/resolve',
    async prepare({ callRoute, server: { context } }) {
      const { id, revisionId } = getFirstRow(
        (await context.content.getBank(context.db, 'A1')).practicePool,
      );
      await callRoute('POST /questions/:id/reports', {
        params: { id },
        body: { revisionId, reason: 'other' },
      });
      const { rows } = await callRoute<{ rows: { id: string }[] }>('GET /admin/api/reports');
      return { params: { id: getFirstRow(rows).id } };
    },
  },
  {
    route: 'POST /admin/api/import',
    prepare: () => ({
      query: { fileName: 'sample.csv', dryRun: true },
      body: Buffer.from(IMPORT_TEXT),
    }),
  },
  { route: 'GET /admin/api/export', prepare: () => ({ query: { area: 'A5', format: 'csv' } }) },
  { route: 'GET /admin/api/template', prepare: () => ({ query: { format: 'xlsx' } }) },
];

export const EDITOR_SAMPLES = SAMPLES.map((sample): RouteSample => ({
  ...sample,
  access: 'editor',
}));
