import { signInNewEditor } from '../../server/test/editorHarness.ts';
import { getButton, tapButton } from '../support/actions.ts';
import { auditAdminScreen, expect, fillFields, getField, getRegion, test } from './fixtures.ts';

const QUESTION_TEXTS = {
  Question: 'A fuse is measured as shown. What does the reading mean?',
  'Option A': 'It is blown',
  'Option B': 'It is intact',
  'Option C': 'It is the wrong size',
  'Option D': 'It is grounded',
  Explanation: 'Almost no resistance means that the element is whole.',
};

test('a search narrows the list and is still there after visiting a question', async ({
  page,
  openAdmin,
}) => {
  await openAdmin('/questions');
  await expect(page.getByRole('row')).toHaveCount(26);
  await auditAdminScreen(page, 'questions', 'dark');
  await getField(page, 'Search').pressSequentially('a7-b-001');
  await getField(page, 'Area').selectOption('A1');
  await expect(page.getByText('No questions match')).toBeVisible();
  await getField(page, 'Area').selectOption('A7.B');
  await expect(page.getByRole('row')).toHaveCount(2);

  await page.getByRole('table').getByRole('link').click();
  await page.getByRole('link', { name: 'Back to Questions' }).click();

  await expect(getField(page, 'Search')).toHaveValue('a7-b-001');
});

test('a new question is checked as it is typed, previewed with its figure and published', async ({
  page,
  openAdmin,
}) => {
  await openAdmin('/questions/new');
  await tapButton(page, 'Publish');
  await expect(getField(page, 'Question')).toHaveAccessibleDescription('This cannot be empty.');
  await auditAdminScreen(page, 'new-question');

  await getField(page, 'Focus area').selectOption('A6.A');
  await fillFields(page, { ...QUESTION_TEXTS, 'Option D': 'It is blown' });
  await getField(page, 'B is the answer').check();
  await expect(page.getByText('Two options are the same.', { exact: true })).toBeVisible();
  await fillFields(page, { 'Option D': 'It is grounded' });
  await getField(page, 'Figure').selectOption('Meter');
  await fillFields(page, {
    Description: 'An ohmmeter.',
    Label: 'Across the fuse',
    Display: '0.1',
    Unit: 'Ω',
  });
  await expect(getRegion(page, 'Preview').getByRole('figure')).toContainText('Across the fuse');
  await auditAdminScreen(page, 'figure');
  await tapButton(page, 'Publish');

  await expect(page.getByRole('heading', { name: 'Edit question' })).toBeVisible();
  await expect(getField(page, 'Display')).toHaveValue('0.1');
  await openAdmin('/questions/new');
  await expect(getField(page, 'Question')).toHaveValue('');
});

test("a stale save keeps the editor's text and can be saved over the other version", async ({
  page,
  stack,
  openAdmin,
}) => {
  await openAdmin('/questions/a3-a-001/edit');
  await fillFields(page, { Takeaway: 'My takeaway.' });
  const colleague = await signInNewEditor(stack);
  await colleague.editItem('question/a3-a-001', { takeaway: 'Their takeaway.' });

  await tapButton(page, 'Save');

  await expect(getField(page, 'Their changes')).toContainText('Their takeaway.');
  await expect(getField(page, 'Takeaway')).toHaveValue('My takeaway.');
  await auditAdminScreen(page, 'conflict', 'dark');
  await tapButton(page, 'Save mine over it');
  await expect(page.getByText('a3-a-001 · version 3')).toBeVisible();
});

test('an earlier version is loaded from the history', async ({ page, editor, openAdmin }) => {
  const { draft } = await editor.read('/items/question/a1-a-001');
  await editor.editItem('question/a1-a-001', { takeaway: 'A later takeaway.' });
  await openAdmin('/questions/a1-a-001/edit');
  await tapButton(page, 'History');
  await expect(getRegion(page, 'Version 2')).toContainText(editor.email);
  await auditAdminScreen(page, 'history');

  await getRegion(page, 'Version 1').getByRole('button').click();

  await expect(getField(page, 'Takeaway')).toHaveValue(draft.takeaway);
  await expect(getButton(page, 'Save')).toBeEnabled();
});

test('typing in the middle of a field keeps the caret there', async ({ page, openAdmin }) => {
  await openAdmin('/questions/new');
  await fillFields(page, { Question: 'Why?' });
  await page.keyboard.press('ArrowLeft');

  await page.keyboard.type(' not');

  await expect(getField(page, 'Question')).toHaveValue('Why not?');
});

test('leaving asks first, and discarded text does not come back', async ({ page, openAdmin }) => {
  await openAdmin('/questions/new');
  await fillFields(page, { Question: 'Half a thought' });
  await page.getByRole('link', { name: 'Back to Questions' }).click();

  await tapButton(page, 'Discard and leave');
  await page.getByRole('link', { name: 'New question' }).click();

  await expect(getField(page, 'Question')).toHaveValue('');
});

test('a flashcard is published, retired and restored, and each step is logged', async ({
  page,
  editor,
  openAdmin,
}) => {
  await openAdmin('/flashcards');
  await page.getByRole('link', { name: 'New flashcard' }).click();
  await getField(page, 'Focus area').selectOption('A6.A');
  await fillFields(page, {
    ...QUESTION_TEXTS,
    Concept: 'Testing a fuse',
    'Card explanation': 'A good fuse reads like a piece of wire.',
  });
  await getField(page, 'B is the answer').check();
  await expect(getRegion(page, 'Preview')).toContainText('Testing a fuse');
  await tapButton(page, 'Publish');
  await tapButton(page, 'Retire');
  await expect(page.getByText('Learners no longer get this flashcard.')).toBeVisible();
  await auditAdminScreen(page, 'flashcard');
  await tapButton(page, 'Restore');
  await expect(getButton(page, 'Retire')).toBeEnabled();

  await page.getByRole('link', { name: 'Activity' }).click();

  const rows = page.getByRole('row').filter({ hasText: editor.email });
  await expect(rows).toHaveText([/^Restored/, /^Retired/, /^Created/, /^Set password/]);
  await auditAdminScreen(page, 'activity');
});
