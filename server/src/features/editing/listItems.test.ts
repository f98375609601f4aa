import { describe, expect, test } from 'vitest';
import { completeTest } from '../../../../dev/seed/completeTest.ts';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();
const editor = await signInNewEditor(server);

async function listKeys(filters) {
  const { rows } = await editor.read(
    `/items?${new URLSearchParams({ kind: 'question', ...filters })}`,
  );
  return rows.map(({ key }) => key);
}

/** Answers one question of the area right once, and with the option after its key twice. */
async function answerMostlyWrong(areaCode) {
  const learner = await server.signUpLearner();
  const questions = (await learner.get(`/questions?area=${areaCode}`)).body.questions.slice(0, 5);
  const request = {
    areaCode,
    kind: 'warmup',
    revisionIds: questions.map(({ revisionId }) => revisionId),
  };
  for (const accuracy of [1, 0, 0])
    await completeTest(server.context, learner.profileId, request, { accuracy });
  return {
    key: await editor.getKey(questions[0].id),
    wrongIndex: (questions[0].correctIndex + 1) % 4,
  };
}

describe('search', () => {
  test('needs every word, in any field and letter case', async () => {
    await editor.editItem('question/a8-a-001', { topic: 'Zebra', takeaway: 'Quartz.' });
    await editor.editItem('question/a8-a-002', { topic: 'Zebra' });
    expect(await listKeys({ search: 'QUARTZ zebra' })).toEqual(['a8-a-001']);
  });

  test.each(['%_%', '\\', "'; --"])('treats %s as text', async (search) => {
    expect(await listKeys({ search })).toEqual([]);
  });

  test("finds a flashcard by its quiz's text", async () => {
    await editor.editItem('flashcard/a1-a-card-01', { takeaway: 'Xylophone.' });
    expect(await listKeys({ kind: 'flashcard', search: 'xylophone' })).toEqual(['a1-a-card-01']);
  });
});

test('retired items are listed apart', async () => {
  await editor.setActive('question/a8-a-003', false);
  expect(await listKeys({ status: 'retired' })).toEqual(['a8-a-003']);
  expect(await listKeys({ search: 'a8-a-003' })).toEqual([]);
});

describe('answer statistics', () => {
  test('give the share correct and the count of each option', async () => {
    const { key, wrongIndex } = await answerMostlyWrong('A1');
    const { stats } = await editor.read(`/items/question/${key}`);
    expect([stats.correctPct, stats.answerCount, stats.choiceCounts[wrongIndex]]).toEqual([
      33, 3, 2,
    ]);
  });

  test('flag a question whose wrong option beats the key', async () => {
    const { key } = await answerMostlyWrong('A2');
    expect(await listKeys({ status: 'flagged', area: 'A2' })).toContain(key);
  });

  test('are counted against a corrected key', async () => {
    const { key, wrongIndex } = await answerMostlyWrong('A3');
    const { body } = await editor.editItem(`question/${key}`, {
      correctIndex: wrongIndex,
      optionNotes: [null, null, null, null],
    });
    expect(body.stats).toMatchObject({ correctPct: 66, wrongOptionLead: 0 });
  });

  test('start again when the options change', async () => {
    const { key } = await answerMostlyWrong('A4');
    const { body } = await editor.editItem(`question/${key}`, {
      format: 'direct',
      options: ['W', 'X', 'Y', 'Z'],
    });
    expect(body.stats).toBeNull();
  });
});
