import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createQuestion } from '../../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../../test/harness';
import { ResultsScreen } from '.';

const MISSED_TEST = { kind: 'targeted', target: { type: 'missed' } };

const queryButton = (name) => screen.queryByRole('button', { name });

function createAttempt({ outcomes, kind = 'warmup', target = null }) {
  return {
    id: 'attempt-1',
    areaCode: 'A5',
    kind,
    target,
    status: 'submitted',
    questions: outcomes.map((_, index) => createQuestion('A5', index)),
    answers: outcomes.map((correct) => ({ chosenIndex: correct ? 0 : 1, correct })),
  };
}

async function renderResults({ missedIds = [], ...attemptOptions }) {
  const app = await launchTestApp({
    routes: {
      'GET /attempts/attempt-1': () => createAttempt(attemptOptions),
      'GET /question-history': () => ({
        missedIds,
        savedIds: [],
        lastSeenAtById: {},
        unlockedQuestions: [],
      }),
    },
  });
  render(
    <NavigationContainer>
      <ResultsScreen navigation={{ goBack() {} }} route={{ params: { attemptId: 'attempt-1' } }} />
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  await act(flushAsyncWork);
  await screen.findByText('By focus area');
  return app;
}

test('the second tap of a double tap on Submit does not start a retake', async () => {
  const app = await renderResults({ outcomes: [true] });
  fireEvent.press(queryButton('Retake'));
  await act(flushAsyncWork);
  expect(app.getState().attempts).toEqual({});
});

test('"See why" filters the review to the wrong answers', async () => {
  await renderResults({ outcomes: [true, false] });
  fireEvent.press(queryButton('See why I missed 1'));
  expect(screen.getByRole('radio', { name: 'Wrong 1' })).toBeChecked();
});

test('"Fix my misses" is hidden once later tests have cleared the misses', async () => {
  await renderResults({ outcomes: [false], missedIds: [] });
  expect(queryButton('Fix my misses')).toBeNull();
});

test('"Fix my misses" stays after a perfect score while other misses remain', async () => {
  await renderResults({ ...MISSED_TEST, outcomes: [true], missedIds: ['A5-practice-4'] });
  expect(queryButton('Fix my misses')).toBeOnTheScreen();
});

test('clearing the last miss replaces Retake with the full test', async () => {
  await renderResults({ ...MISSED_TEST, outcomes: [true], missedIds: [] });
  expect(queryButton('Retake')).toBeNull();
  expect(queryButton('Start full test')).toBeOnTheScreen();
});

test('a failed test of missed questions still counts the fixed misses', async () => {
  await renderResults({ ...MISSED_TEST, outcomes: [true, false, false] });
  expect(screen.getByText('1 miss fixed')).toBeOnTheScreen();
});
