// SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors.
const OUTAGE_CODE_PATTERN = /^(08|53|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)/;
// pg raises these without a code.
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Returns the innermost `cause`. Drizzle wraps driver errors in one that lists query parameters. */
export function getRootError(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? getRootError(error.cause) : error;
}

export function isDatabaseOutage(error: Error): boolean {
  const { code = '', message } = getRootError(error);
  return OUTAGE_CODE_PATTERN.test(code) || OUTAGE_MESSAGE_PATTERN.test(message);
}
