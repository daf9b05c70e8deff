/** Constants of the HTTP and WebSocket protocol that clients need at run time. */

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** The server's time in epoch milliseconds. Clients use it to correct an inaccurate device clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** WebSocket close code for a missing, invalid or revoked session. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

export const UUID_PATTERN = '[0-9a-f]{8}-(?:[0-9a-f]{4}-){3}[0-9a-f]{12}';
