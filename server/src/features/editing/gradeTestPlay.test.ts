import { expect, test } from 'vitest';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';

const editor = await signInNewEditor(await startTestServer());
const { draft } = await editor.read('/items/scenario/a6-slow-crank-pickup');
const stepsTaken = draft.expertPaths[0].map((testId) => ({ testId, justification: '' }));

const gradePlay = (changes) =>
  editor.send('POST', '/test-plays', {
    draft,
    stepsTaken,
    chosenCause: draft.rootCause,
    ...changes,
  });

test('an expert path earns the full rule points', async () => {
  expect((await gradePlay()).body.rubric).toMatchObject({
    diagnosis: 100,
    efficiency: 100,
    safety: 100,
  });
});

test.each([
  ['an unknown test', { stepsTaken: [{ testId: 'unknown', justification: '' }] }, 'invalid_run'],
  ['a repeated test', { stepsTaken: [stepsTaken[0], stepsTaken[0]] }, 'invalid_run'],
  ['an unknown cause', { chosenCause: 'Unknown' }, 'invalid_run'],
  [
    'a case that fails its checks',
    { draft: { ...draft, expertPaths: [['unknown']] } },
    'invalid_content',
  ],
])('a play with %s is refused', async (_name, changes, expectedCode) => {
  expect((await gradePlay(changes)).body.code).toBe(expectedCode);
});
