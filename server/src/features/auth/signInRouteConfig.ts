/** Per route and client address: a class of 40 behind one address gets 5 tries each per minute. */
export const SIGN_IN_ROUTE_CONFIG = { rateLimit: { max: 200 } };
