import { loadLibrary } from '@droplight/server/features/scenarios/loadLibrary';
import { expect } from '@playwright/test';
import { getButton, openTab, tapButton } from './actions.ts';

/** Returns the revisions of the ordinary cases in A5, the area that the list expands first. */
export async function readOrdinaryScenarios(stack) {
  const library = await loadLibrary(stack.context, stack.clock.now());
  return library
    .map(({ revision }) => revision)
    .filter(({ areaCode, content }) => areaCode === 'A5' && !content.isDaily);
}

export async function readDailyScenario(stack) {
  const library = await loadLibrary(stack.context, stack.clock.now());
  return library.find(({ isDaily }) => isDaily).revision;
}

export async function readFreeCasesUsed(stack, learner) {
  const { rows } = await stack.context.pool.query(
    'select free_cases_used from entitlements where profile_id = $1',
    [learner.profileId],
  );
  return rows[0].free_cases_used;
}

export function setFreeCasesUsed(stack, learner, count) {
  return stack.context.pool.query(
    'update entitlements set free_cases_used = $2 where profile_id = $1',
    [learner.profileId, count],
  );
}

export function listExpertSteps({ expertPaths, steps }) {
  return expertPaths[0].map((testId) => steps.find((step) => step.testId === testId));
}

/** Matches a card or row, whose accessible name is all of its text. */
export function getButtonContaining(page, text) {
  return page.getByRole('button', { name: text });
}

export async function startScenario(page, { title }) {
  await openTab(page, 'Diagnose');
  await getButtonContaining(page, title).click();
  await tapButton(page, 'Start the case');
  await expect(getButton(page, 'Pick a test')).toBeVisible();
}

export async function selectTest(page, { label }) {
  await tapButton(page, 'Pick a test');
  await getButtonContaining(page, label).click();
}

export function getReasonField(page) {
  return page.getByRole('textbox', { name: 'Why this test?' });
}

export async function runTest(page, step, justification = step.ideas[0]) {
  await selectTest(page, step);
  await getReasonField(page).fill(justification);
  await tapButton(page, /^Run it/);
  await expect(getReasonField(page)).toBeHidden();
}

export async function submitCause(page, cause) {
  await tapButton(page, 'Name the cause');
  await page.getByRole('radio', { name: cause, exact: true }).click();
  await tapButton(page, 'Submit diagnosis');
}

export function getGradeRing(page) {
  return page.getByRole('img', { name: /^Grade (100|[1-9]?\d) of 100$/ });
}
