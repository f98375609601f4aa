import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';

const server = await startTestServer();
const editor = await signInNewEditor(server);
const learner = await server.signUpLearner();
const { questions } = (await learner.get('/questions?area=A1')).body;

const resolveReport = (id) => editor.send('POST', `/reports/${id}/resolve`);
const listReportIds = async (status) =>
  (await editor.read(`/reports?status=${status}`)).rows.map(({ id }) => id);

/** Files a report and returns its entry in the queue. */
async function reportQuestion({ id, revisionId }) {
  const comment = randomUUID();
  await learner.post(`/questions/${id}/reports`, { revisionId, reason: 'typo', comment });
  return (await editor.read('/reports')).rows.find((report) => report.comment === comment);
}

test('a report on a quiz leads to its flashcard', async () => {
  const [card] = (await learner.get('/flashcards?area=A1')).body.flashcards;
  const { item } = await reportQuestion(card.quiz);
  expect(item).toMatchObject({ kind: 'flashcard', key: await editor.getKey(card.id) });
});

test('a report does not identify the learner', async () => {
  const reportJson = JSON.stringify(await reportQuestion(questions[0]));
  expect(reportJson).not.toContain(learner.profileId);
  expect(reportJson).not.toContain(learner.email);
});

test('a reported question is listed with its count of open reports', async () => {
  await reportQuestion(questions[1]);
  const { item } = await reportQuestion(questions[1]);

  const { rows } = await editor.read('/items?kind=question&status=reported');

  expect(rows.find(({ key }) => key === item.key).openReportCount).toBe(2);
});

test('a resolved report moves to the resolved list', async () => {
  const { id } = await reportQuestion(questions[2]);

  await resolveReport(id);

  expect(await listReportIds('open')).not.toContain(id);
  expect(await listReportIds('resolved')).toContain(id);
});

test('a report that is resolved twice is logged once', async () => {
  const { id, item } = await reportQuestion(questions[3]);

  await Promise.all([resolveReport(id), resolveReport(id)]);

  const { rows } = await editor.read('/activity');
  expect(rows.filter(({ subject }) => subject === item.key)).toHaveLength(1);
});

test('an unknown report gives 404', async () => {
  expect((await resolveReport(randomUUID())).status).toBe(404);
});
