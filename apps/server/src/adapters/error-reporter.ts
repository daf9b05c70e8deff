/** Receives everything that the server logs at level `error` or above. */
export interface ErrorReporter {
  reportError(error: unknown, summary: string): void;
  /** Sends what is still queued. */
  close(): Promise<void>;
}
