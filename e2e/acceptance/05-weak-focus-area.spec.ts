import { completeTest } from '../../dev/seed/completeTest.ts';
import { getButton, openTab, tapButton } from '../support/actions.ts';
import { auditScreen } from '../support/auditScreen.ts';
import { expect, test } from '../support/fixtures.ts';

test('six answers at 50% flag a focus area as weak and recommend it', async ({
  page,
  stack,
  learner,
  openApp,
}) => {
  const { area } = await stack.context.content.getBank(stack.context.db, 'A6');
  const target = {
    type: 'focus_area',
    focusAreaId: area.focusAreas.find(({ code }) => code === 'A6.C').id,
  };
  await completeTest(
    stack.context,
    learner.profileId,
    { areaCode: 'A6', kind: 'targeted', target },
    { accuracy: 0.5, answeredCount: 6 },
  );
  await openApp();

  await openTab(page, 'Tests');
  await tapButton(page, /^Focus analysis/);

  await expect(getButton(page, /^Charging System/)).toHaveText(/3 of 6 right.*Weak.*50%/);
  await expect(getButton(page, /^A6 · Charging System/)).toHaveText(/Weak.*50% right/);
  await auditScreen(page, 'focus-analysis');
});
