import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFlashcard } from '../../../../test/fixtures';
import { flushAsyncWork, launchTestApp } from '../../../../test/harness';
import { FlashcardDeckScreen } from '.';

const FIRST_CARD = createFlashcard('A5', 0);
const TAP_INTERVAL_MS = 500;

const waitBetweenTaps = () => act(() => jest.advanceTimersByTimeAsync(TAP_INTERVAL_MS));

async function renderDeck(params) {
  const app = await launchTestApp();
  const navigation = { goBack: jest.fn() };
  app.setOnline(false);
  render(<FlashcardDeckScreen navigation={navigation} route={{ params }} />, {
    wrapper: app.wrapper,
  });
  await waitBetweenTaps();
  return navigation;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushAsyncWork);
  await waitBetweenTaps();
}

function pressInQuickSuccession(names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

test('an unfiltered deck starts with a target area', async () => {
  await renderDeck({});
  expect(screen.getByText(FIRST_CARD.concept)).toBeOnTheScreen();
});

test('the explanation is hidden from screen readers until the card is flipped', async () => {
  await renderDeck({});
  expect(screen.queryByText(FIRST_CARD.explanation)).toBeNull();
});

test('the card can be read again before its quiz is answered', async () => {
  await renderDeck({});
  await pressControl('Flip card');
  await pressControl('Take the quiz');
  await pressControl('Read the card again');
  expect(screen.getByRole('button', { name: FIRST_CARD.explanation })).toBeOnTheScreen();
});

test('stopping after an answer shows the summary', async () => {
  await renderDeck({});
  await pressControl('Flip card');
  await pressControl('Take the quiz');
  await pressControl('A. First', 'radio');
  await pressControl('Stop studying');
  expect(screen.getByText('1 of 1 right')).toBeOnTheScreen();
});

test('stopping before any answer leaves the screen', async () => {
  const navigation = await renderDeck({});
  await pressControl('Stop studying');
  expect(navigation.goBack).toHaveBeenCalled();
});

test('a focus area without cards shows the empty state', async () => {
  await renderDeck({ areaCode: 'A5', focusAreaId: 'empty-focus-area' });
  expect(screen.getByText('No cards here yet')).toBeOnTheScreen();
});

test('a double tap on "Flip card" does not skip the explanation', async () => {
  await renderDeck({});
  pressInQuickSuccession(['Flip card', 'Take the quiz']);
  expect(screen.getByRole('button', { name: FIRST_CARD.explanation })).toBeOnTheScreen();
});

test('a double tap on "Next card" does not flip the next card', async () => {
  await renderDeck({});
  await pressControl('Flip card');
  await pressControl('Take the quiz');
  await pressControl('A. First', 'radio');
  pressInQuickSuccession(['Next card', 'Flip card']);
  expect(screen.getByRole('button', { name: 'Flip card' })).toBeOnTheScreen();
});
