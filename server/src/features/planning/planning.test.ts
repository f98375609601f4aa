import { addDays } from '@droplight/core/rules/time';
import { describe, expect, test } from 'vitest';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';
import { loadContent } from '../content/loadContent.ts';
import { loadLibrary } from '../scenarios/loadLibrary.ts';

const server = await startTestServer();
const editor = await signInNewEditor(server);

const readArea = async (areaCode) =>
  (await editor.read('/areas')).areas.find(({ code }) => code === areaCode);
const saveArea = (area) => editor.send('PUT', `/areas/${area.code}`, area);

function addToFirstFocusArea(area, delta) {
  const [first, ...others] = area.focusAreas;
  const focusAreas = [{ ...first, questionCount: first.questionCount + delta }, ...others];
  return { ...area, fullTestLength: area.fullTestLength + delta, focusAreas };
}

describe('an area', () => {
  test('sets the length and time limit of the next full test', async () => {
    await saveArea({ ...addToFirstFocusArea(await readArea('A1'), 3), timeLimitMin: 20 });
    const learner = await server.signUpLearner();

    const { body } = await learner.post('/attempts', { areaCode: 'A1', kind: 'full' });

    expect(body.questionIds).toHaveLength(48);
    expect(Date.parse(body.deadlineAt) - Date.parse(body.startedAt)).toBe(20 * 60_000);
  });

  test('cannot ask for more exam questions than the bank has', async () => {
    expect((await saveArea(addToFirstFocusArea(await readArea('A3'), 40))).body.code).toBe(
      'bank_too_short',
    );
  });

  test('needs counts that add up to its length', async () => {
    const { body } = await saveArea({ ...(await readArea('A3')), fullTestLength: 41 });
    expect(body.message).toContain('add up to 40, not 41');
  });

  test("cannot take another area's focus area", async () => {
    const area = await readArea('A3');
    area.focusAreas.push({ code: 'A4.A', name: 'Taken', questionCount: 0 });
    expect((await saveArea(area)).body.code).toBe('invalid_focus_areas');
  });

  test('gains a focus area, whose coverage counts the questions moved into it', async () => {
    const area = await readArea('A2');
    area.focusAreas.push({ code: 'A2.D', name: 'Electric drive units', questionCount: 0 });
    await saveArea(area);

    await editor.editItem('question/a2-a-001', { focusArea: 'A2.D', pool: 'exam' });

    expect((await readArea('A2')).focusAreas.at(-1).counts).toEqual({
      exam: 1,
      practice: 0,
      card: 0,
      scenario: 0,
    });
  });

  test('refuses a stale save', async () => {
    const area = await readArea('A4');
    await saveArea({ ...area, timeLimitMin: 61 });
    expect((await saveArea({ ...area, timeLimitMin: 62 })).status).toBe(409);
  });

  test('keeps its edits when the content files are loaded again', async () => {
    await saveArea({ ...(await readArea('A5')), name: 'Brake Systems' });
    await loadContent(server.context.pool);
    expect((await readArea('A5')).name).toBe('Brake Systems');
  });
});

describe('the calendar', async () => {
  const { today, candidates } = await editor.read('/calendar');
  const scheduleDay = (date, key) => editor.send('PUT', `/calendar/${date}`, { key });

  test("decides that date's Daily Diagnosis", async () => {
    const { key } = candidates.at(-1);
    await scheduleDay(addDays(today, 2), key);

    const library = await loadLibrary(server.context, new Date(addDays(today, 2)));

    expect(library.find(({ isDaily }) => isDaily).revision.content.id).toBe(key);
  });

  test('refuses a day that has started', async () => {
    expect((await scheduleDay(today, candidates[0].key)).body.code).toBe('date_started');
  });

  test('refuses a case outside the daily pool', async () => {
    expect((await scheduleDay('2990-01-01', 'a6-airbag-lamp-stays-on')).body.code).toBe(
      'not_in_daily_pool',
    );
  });

  test.each([
    ['it is cleared', 0, () => scheduleDay('2990-02-01', null)],
    ['its case is retired', 1, (key) => editor.setActive(`scenario/${key}`, false)],
    [
      'its case leaves the pool',
      2,
      (key) => editor.editItem(`scenario/${key}`, { isDaily: false }),
    ],
  ])('frees a future day when %s', async (_name, candidateIndex, freeDay) => {
    const { key } = candidates[candidateIndex];
    expect((await scheduleDay('2990-02-01', key)).status).toBe(200);

    await freeDay(key);

    expect((await editor.read('/calendar?month=2990-02')).days).toEqual([]);
  });
});
