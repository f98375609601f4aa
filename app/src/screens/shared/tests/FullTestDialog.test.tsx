import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { flushAsyncWork, launchTestApp } from '../../../../test/harness';
import { FullTestDialog } from './FullTestDialog';

const CLOCK_WARNING = /clock may already be running/;

async function startWithoutReply({ isOnline }) {
  const app = await launchTestApp();
  app.setOnline(isOnline);
  app.server.isReachable = false;
  const callbacks = { onStarted: jest.fn(), onProRequired: jest.fn(), onClose: jest.fn() };
  render(<FullTestDialog areaCode="A5" freeTestsUsed={0} {...callbacks} />, {
    wrapper: app.wrapper,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Start the clock' }));
  await act(flushAsyncWork);
}

test('a start without a reply warns that the clock may be running', async () => {
  await startWithoutReply({ isOnline: true });
  expect(screen.getByText(CLOCK_WARNING)).toBeOnTheScreen();
});

test('a start while offline does not warn about the clock', async () => {
  await startWithoutReply({ isOnline: false });
  expect(screen.queryByText(CLOCK_WARNING)).toBeNull();
});
