/** Constants of the HTTP and WebSocket protocol that clients need at run time. */

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** The server's time in epoch milliseconds. Clients use it to correct an inaccurate device clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
/** WebSocket close code for a missing, invalid or revoked session. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
