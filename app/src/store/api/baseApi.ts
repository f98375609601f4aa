import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Http, HttpRequest } from '../../services/http';
import { toRequestError, type RequestError } from '../../services/requestError';

/** Invalidated on every synchronization: at launch, on reconnect and on return to the foreground. */
export const LEARNER_TAGS = [
  'Analysis',
  'Areas',
  'CardReviews',
  'Challenge',
  'Entitlement',
  'Profile',
  'Progress',
  'QuestionHistory',
  'Scenarios',
  'TestSummary',
] as const;

export type LearnerTag = (typeof LEARNER_TAGS)[number];

const sendRequest: BaseQueryFn<HttpRequest, unknown, RequestError> = async (request, { extra }) => {
  try {
    return { data: await (extra as { http: Http }).http.send(request) };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

/** Each feature adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: [...LEARNER_TAGS, 'Content'],
  endpoints: () => ({}),
});
