import type { Attempt, StartAttemptRequest } from '@droplight/core/contract/attempts';
import type { ServerContext } from '../../context.ts';
import type { Requester } from '../../http/requester.ts';
import { startFullTest } from './startFullTest.ts';
import { startPracticeTest } from './startPracticeTest.ts';

export function startAttempt(
  context: ServerContext,
  requester: Requester,
  request: StartAttemptRequest,
): Promise<Attempt> {
  return request.kind === 'full'
    ? startFullTest(context, requester, request)
    : startPracticeTest(context, requester, request);
}
