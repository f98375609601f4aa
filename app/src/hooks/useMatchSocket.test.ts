import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_IDLE_TIMEOUT_MS,
} from '@droplight/core/rules/matchProtocol';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CREDENTIALS } from '../../test/fixtures';
import { emitAppState, launchTestApp } from '../../test/harness';
import { answerChosen, selectMatch, snapshotReceived } from '../store/match/matchSlice';
import { useMatchSocket } from './useMatchSocket';

const MATCH = {
  id: 'match-1',
  version: 5,
  status: 'live',
  phase: 'question',
  round: { index: 0, chosenIndex: null },
};
const ANSWER = { matchId: MATCH.id, roundIndex: 0, chosenIndex: 2 };
const RETRY_DELAY_MS = 250;

let sockets;

class FakeWebSocket {
  static OPEN = 1;
  readyState = 0;
  sentMessages = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  send(text) {
    if (this.readyState !== FakeWebSocket.OPEN) throw new Error('INVALID_STATE_ERR');
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = 3;
    this.isClosed = true;
  }
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeWebSocket;
  AppState.currentState = 'active';
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const emitClose = (code) => act(() => sockets.at(-1).onclose({ code }));
const listSentAnswers = () => sockets.at(-1).sentMessages.filter(({ type }) => type === 'answer');

function emitMessage(message) {
  const data = JSON.stringify({ ...message, serverTimeMs: Date.now() });
  act(() => sockets.at(-1).onmessage({ data }));
}

function acceptSocket() {
  sockets.at(-1).readyState = FakeWebSocket.OPEN;
  sockets.at(-1).onopen();
  emitMessage({ type: 'ready', match: MATCH });
}

async function launchIntoMatch() {
  const app = await launchTestApp();
  app.dispatch(snapshotReceived(MATCH));
  renderHook(useMatchSocket, { wrapper: app.wrapper });
  acceptSocket();
  return app;
}

test('the token goes in the first message, not in the URL', async () => {
  await launchIntoMatch();

  expect(sockets[0]).toMatchObject({
    url: 'ws://localhost/matches/socket',
    sentMessages: [{ type: 'authenticate', sessionToken: CREDENTIALS.sessionToken }],
  });
});

test('a heartbeat is sent every 5 seconds', async () => {
  await launchIntoMatch();

  await advanceTime(2 * HEARTBEAT_INTERVAL_MS);

  expect(sockets[0].sentMessages.slice(1)).toEqual([{ type: 'heartbeat' }, { type: 'heartbeat' }]);
});

test('a silent socket is replaced by a new one', async () => {
  await launchIntoMatch();

  await advanceTime(SOCKET_IDLE_TIMEOUT_MS + RETRY_DELAY_MS);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('a double tap sends only the first choice', async () => {
  const app = await launchIntoMatch();

  act(() => app.dispatch(answerChosen(ANSWER)));
  act(() => app.dispatch(answerChosen({ ...ANSWER, chosenIndex: 3 })));

  expect(listSentAnswers()).toEqual([{ type: 'answer', ...ANSWER }]);
});

test('an unconfirmed answer is sent again after a reconnect', async () => {
  const app = await launchIntoMatch();
  act(() => app.dispatch(answerChosen(ANSWER)));

  emitClose(SOCKET_CLOSE_CODES.serverError);
  await advanceTime(RETRY_DELAY_MS);
  acceptSocket();

  expect(sockets[1].sentMessages).toContainEqual({ type: 'answer', ...ANSWER });
});

test('a refused token triggers a request that can refresh it', async () => {
  const app = await launchIntoMatch();

  emitClose(SOCKET_CLOSE_CODES.unauthorized);
  await advanceTime(RETRY_DELAY_MS);

  expect(app.server.listRequests('GET /auth/session')).toHaveLength(1);
});

test('a socket that another device replaced does not reconnect', async () => {
  await launchIntoMatch();

  emitClose(SOCKET_CLOSE_CODES.replaced);
  await advanceTime(SOCKET_IDLE_TIMEOUT_MS);

  expect(sockets).toHaveLength(1);
});

test('the socket closes in the background and reopens in the foreground', async () => {
  await launchIntoMatch();

  for (const status of ['background', 'active']) {
    AppState.currentState = status;
    act(() => emitAppState(status));
  }

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('the socket closes when the match ends', async () => {
  await launchIntoMatch();

  emitMessage({ type: 'finished', match: { ...MATCH, version: 6, status: 'finished' } });

  expect(sockets[0].isClosed).toBe(true);
});

test('an older snapshot is ignored', async () => {
  const app = await launchIntoMatch();

  emitMessage({ type: 'question', match: { ...MATCH, version: 4 } });

  expect(selectMatch(app.getState()).version).toBe(5);
});
