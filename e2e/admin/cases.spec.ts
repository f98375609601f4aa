import { getButton, tapButton } from '../support/actions.ts';
import { auditAdminScreen, expect, fillFields, getField, getRegion, test } from './fixtures.ts';

test('an edited case is test-played and graded before it is saved', async ({
  page,
  editor,
  openAdmin,
}) => {
  const itemPath = '/items/scenario/a6-slow-crank-pickup';
  const { draft } = await editor.read(itemPath);
  await openAdmin('/cases/a6-slow-crank-pickup/edit');
  const rootCauseLabel = `Cause ${draft.causeOptions.indexOf(draft.rootCause) + 1}`;
  await fillFields(page, { [rootCauseLabel]: 'A reworded root cause' });

  await tapButton(page, 'Test-play');
  for (const testId of draft.expertPaths[0]) {
    await getField(page, 'Test to run').selectOption(testId);
    await fillFields(page, {
      'Your reason': draft.steps.find((step) => step.testId === testId).ideas[0],
    });
    await tapButton(page, 'Run the test');
  }
  await getField(page, 'Your diagnosis').selectOption('A reworded root cause');
  await tapButton(page, 'Grade this run');

  await expect(page.getByRole('img', { name: /^Grade (8\d|9\d|100) of 100$/ })).toBeInViewport();
  await auditAdminScreen(page, 'test-play');
  expect((await editor.read(itemPath)).version).toBe(1);
});

test('a test that is added to a case is previewed and saved', async ({
  page,
  editor,
  openAdmin,
}) => {
  await openAdmin('/cases/a6-dead-by-morning/edit');
  await tapButton(page, 'Add test');
  await fillFields(page, {
    Label: 'Check the washer fluid',
    Finding: 'The reservoir is half full.',
    Interpretation: 'It has no bearing on the battery.',
    "Expert's reason": 'I would skip this.',
  });
  await getField(page, 'Common mistakes').pressSequentially('Low.\nDry.');
  await expect(getRegion(page, 'Preview')).toContainText('The reservoir is half full.');
  await getField(page, 'Label').scrollIntoViewIfNeeded();
  await auditAdminScreen(page, 'case-test');
  await getField(page, 'Role').selectOption('Wastes time');

  await getButton(page, 'Save').click();

  await expect(page.getByText('All changes saved')).toBeVisible();
  const saved = await editor.read('/items/scenario/a6-dead-by-morning');
  expect(saved.draft.steps.at(-1)).toMatchObject({
    role: 'waste',
    misconceptions: ['Low.', 'Dry.'],
  });
});

test('an unfinished new case is kept for later', async ({ page, openAdmin }) => {
  await openAdmin('/cases/new');
  await fillFields(page, { Title: 'Stalls at red lights' });
  await page.getByRole('link', { name: 'Back to Cases' }).click();
  await tapButton(page, 'Keep for later');

  await page.getByRole('link', { name: 'New case' }).click();

  await expect(getField(page, 'Title')).toHaveValue('Stalls at red lights');
});
