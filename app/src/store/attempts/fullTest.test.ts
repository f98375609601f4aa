import { HttpFailure } from '../../../test/fakeServer';
import { createQuestion } from '../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../test/harness';
import { testsApi } from '../api/testsApi';
import { abandonAttempt, submitAttempt, submitExpiredAttempts } from './finishThunks';
import { selectOpenTests } from './selectOpenTests';
import { startFullTest, startPracticeTest } from './startThunks';

const QUESTION = createQuestion('A5', 0, 'exam');
const OPEN_TEST = {
  id: 'full-1',
  areaCode: 'A5',
  kind: 'full',
  target: null,
  status: 'in_progress',
  startedAt: '2030-01-01T10:00:00.000Z',
  deadlineAt: '2030-01-01T11:15:00.000Z',
  questionIds: [QUESTION.id],
  questions: [QUESTION],
  answers: [],
  currentIndex: 0,
};
const RESULT = {
  ...OPEN_TEST,
  status: 'submitted',
  submittedAt: OPEN_TEST.startedAt,
  scorePct: 0,
  answers: [{ questionId: QUESTION.id, chosenIndex: 1, flagged: false, correct: false }],
};
const SUBMIT_ROUTE = `POST /attempts/${OPEN_TEST.id}/submit`;
const ABANDON_ROUTE = `POST /attempts/${OPEN_TEST.id}/abandon`;

let app;
const failRoute = (route) => app.server.setRoute(route, () => Promise.reject(new HttpFailure(503)));

beforeEach(async () => {
  const { id, startedAt, deadlineAt } = OPEN_TEST;
  jest.setSystemTime(new Date(startedAt));
  app = await launchTestApp({
    routes: {
      'GET /attempts/summary': () => ({
        areas: [{ areaCode: 'A5', openFullTest: { id, deadlineAt } }],
      }),
      'POST /attempts': () => OPEN_TEST,
      [SUBMIT_ROUTE]: () => RESULT,
      [ABANDON_ROUTE]: () => ({}),
    },
  });
  await app.dispatch(startFullTest('A5'));
  await flushAsyncWork();
  app.server.requests = [];
});

describe.each([
  ['submit', submitAttempt, SUBMIT_ROUTE],
  ['quit', abandonAttempt, ABANDON_ROUTE],
])('a %s', (_name, finishAttempt, finishRoute) => {
  test('that is queued is sent before the next full test starts', async () => {
    app.setOnline(false);
    await app.dispatch(finishAttempt(OPEN_TEST.id));
    await flushAsyncWork();
    app.setOnline(true);

    await app.dispatch(startFullTest('A5'));

    const writes = app.server.requests.filter(({ route }) => route.startsWith('POST'));
    expect(writes.map(({ route }) => route)).toEqual([finishRoute, 'POST /attempts']);
  });

  test('that cannot be sent prevents the next full test from starting', async () => {
    failRoute(finishRoute);
    await app.dispatch(finishAttempt(OPEN_TEST.id));
    await expect(app.dispatch(startFullTest('A5'))).rejects.toMatchObject({ code: 'unsent_test' });
  });

  test('leaves no test to resume when the summary fails to reload', async () => {
    failRoute('GET /attempts/summary');
    await app.dispatch(finishAttempt(OPEN_TEST.id));
    await flushAsyncWork();
    expect(selectOpenTests(app.getState())).toEqual([]);
  });
});

test('the reply to a submit is cached as the result', async () => {
  await app.dispatch(submitAttempt(OPEN_TEST.id));
  await flushAsyncWork();
  expect(testsApi.endpoints.getAttempt.select(OPEN_TEST.id)(app.getState()).data).toEqual(RESULT);
});

test('missed questions can be practiced when the history fails to reload', async () => {
  failRoute('GET /question-history');
  await app.dispatch(submitAttempt(OPEN_TEST.id));
  await flushAsyncWork();

  const attemptId = await app.dispatch(startPracticeTest('A5', { type: 'missed' }));

  expect(app.getState().attempts[attemptId].questions).toEqual([QUESTION]);
});

test('a test that expired on an earlier day is dated at its deadline', async () => {
  jest.setSystemTime(new Date('2030-01-02T10:00:00.000Z'));
  app.dispatch(submitExpiredAttempts());
  await flushAsyncWork();
  expect(app.server.listRequests(SUBMIT_ROUTE)[0].body.submittedAt).toBe(OPEN_TEST.deadlineAt);
});
