interface SignInLimits {
  resendIntervalSeconds: number;
  sendsPerDestinationPerHour: number;
  sendsPerIpPerHour: number;
  sendsPerHour: number;
}

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  /** If set, Redis carries events between processes and holds the request rate limits. */
  redisUrl?: string;
  /** Signs session tokens. */
  tokenSecret: string;
  /** Keys the HMACs of sign-in codes, destinations and IP addresses. */
  hashSecret: string;
  logLevel: string;
  /** The number of reverse proxies in front of the server, whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
  /** Per user, or per IP address for requests without a session. */
  rateLimitPerMinute: number;
  maxBodyBytes: number;
  /** Replaces the contract's limit on each route that takes a file. */
  maxUploadBytes?: number;
  maxSocketMessageBytes: number;
  /** A client that falls this far behind is dropped. It reconnects and refetches. */
  maxSocketBufferBytes: number;
  maxSubscriptionsPerSocket: number;
  /** Above this many queries waiting for a connection, requests get a 503. */
  maxQueuedQueries: number;
  /** Above this event-loop delay, requests get a 503. 0 disables the check. */
  maxEventLoopDelayMs: number;
  signInLimits: SignInLimits;
}

export const DEFAULT_CONFIG: Omit<ServerConfig, 'databaseUrl' | 'tokenSecret' | 'hashSecret'> = {
  databasePoolSize: 10,
  logLevel: 'info',
  trustedProxyCount: 0,
  rateLimitPerMinute: 1200,
  maxBodyBytes: 262_144,
  maxSocketMessageBytes: 4096,
  maxSocketBufferBytes: 1_048_576,
  maxSubscriptionsPerSocket: 200,
  maxQueuedQueries: 2000,
  maxEventLoopDelayMs: 0,
  signInLimits: {
    resendIntervalSeconds: 60,
    sendsPerDestinationPerHour: 5,
    sendsPerIpPerHour: 300,
    sendsPerHour: 10_000,
  },
};
