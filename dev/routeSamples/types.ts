import type { Learner } from '../seed/createLearner.ts';
import type { DevServer } from '../server/startDevServer.ts';

export interface SampleRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** A Buffer is sent as it is; anything else as JSON. */
  body?: unknown;
  /** Replaces the credentials that the route's `access` implies. */
  headers?: Record<string, string>;
}

export interface SampleFixture {
  server: DevServer;
  /** On the pro plan, so that no allowance runs out. */
  learner: Learner;
  editorHeaders: Record<string, string>;
  /** Sends a setup request with both the learner's and the editor's credentials. */
  callRoute<Reply = { id: string }>(route: string, request?: SampleRequest): Promise<Reply>;
}

/** How to make one valid request to a route. Access tests, fuzz tests and benchmarks share these. */
export interface RouteSample {
  /** The method and the path pattern, such as "GET /attempts/:id". */
  route: string;
  /** `owner` is a learner route whose id belongs to one learner. */
  access: 'public' | 'learner' | 'owner' | 'editor';
  /** Creates any state that the request needs. */
  prepare?: (fixture: SampleFixture) => Promise<SampleRequest> | SampleRequest;
}
