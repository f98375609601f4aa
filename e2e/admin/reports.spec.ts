import { reportQuestion } from '@droplight/server/features/questions/reportQuestion';
import { fileReport } from '@droplight/server/features/reports/fileReport';
import { completeScenario, waitForGrading } from '../../dev/seed/completeScenario.ts';
import { completeTest } from '../../dev/seed/completeTest.ts';
import { tapButton } from '../support/actions.ts';
import { auditAdminScreen, expect, getField, getRegion, test } from './fixtures.ts';

test('a reported key is fixed and the report resolved', async ({
  page,
  stack,
  learner,
  openAdmin,
}) => {
  const { context } = stack;
  const warmup = (await context.content.getBank(context.db, 'A4')).practicePool.slice(0, 5);
  const revisionIds = warmup.map(({ revisionId }) => revisionId);
  await completeTest(
    context,
    learner.profileId,
    { areaCode: 'A4', kind: 'warmup', revisionIds },
    { accuracy: 0 },
  );
  const [question] = warmup;
  const reportedLetter = 'ABCD'[(question.correctIndex + 1) % 4];
  const comment = `My manual says <b>${reportedLetter}</b>.`;
  await reportQuestion(context, learner.profileId, question.id, {
    revisionId: question.revisionId,
    reason: 'wrong_key',
    comment,
  });
  await openAdmin('/reports');
  const report = page.getByRole('article').filter({ hasText: comment });
  await expect(report).toBeVisible();
  await auditAdminScreen(page, 'reports');

  await report.getByRole('link').click();
  await expect(getField(page, 'Focus area')).toHaveValue(/^A4\./);
  await getField(page, `${reportedLetter} is the answer`).check();
  await expect(getRegion(page, 'Preview')).not.toContainText(`Why not ${reportedLetter}`);
  await tapButton(page, 'Answers');
  await expect(getRegion(page, 'Answers')).toContainText('(key)');
  await auditAdminScreen(page, 'answers');
  await tapButton(page, 'Save');
  await expect(report).toContainText('Edited since');
  await tapButton(report, 'Resolve');

  await expect(report).toBeHidden();
});

test("a reported grade shows the learner's run", async ({
  page,
  stack,
  learner: { profileId },
  openAdmin,
}) => {
  const { context } = stack;
  const { scenarios } = await context.content.getBank(context.db, 'A5');
  const scenario = scenarios.find(({ content }) => !content.isDaily);
  const run = await completeScenario(context, { profileId, timeZone: 'UTC' }, scenario, 'unproved');
  await waitForGrading(context, run);
  const comment = 'I had enough evidence by then.';
  await fileReport(context, {
    profileId,
    kind: 'grade',
    subjectId: run.runId,
    revisionId: scenario.revisionId,
    reason: 'unfair_grade',
    comment,
  });
  await openAdmin('/reports');

  await tapButton(page.getByRole('article').filter({ hasText: comment }), 'See the run');

  await expect(page.getByRole('dialog')).toContainText(
    `Cause named: ${scenario.content.rootCause}`,
  );
  await auditAdminScreen(page, 'reported-run');
});
