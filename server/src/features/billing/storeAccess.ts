import { ApiError } from '../../http/apiError.ts';

export const STORE_UNREACHABLE = {
  code: 'store_unreachable',
  message: "We can't reach the store right now. Try again shortly.",
};

export function requireStore<Adapter>(adapter: Adapter | null): Adapter {
  if (!adapter) {
    throw new ApiError(503, 'store_unavailable', 'Subscriptions are unavailable on this server.');
  }
  return adapter;
}
