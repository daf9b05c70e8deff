export interface SignInLimits {
  resendIntervalSeconds: number;
  sendsPerDestinationPerHour: number;
  sendsPerIpPerHour: number;
  sendsPerHour: number;
}

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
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
  maxSocketMessageBytes: number;
  maxSubscriptionsPerSocket: number;
  signInLimits: SignInLimits;
}

export const DEFAULT_CONFIG: Omit<ServerConfig, 'databaseUrl' | 'tokenSecret' | 'hashSecret'> = {
  databasePoolSize: 10,
  logLevel: 'info',
  trustedProxyCount: 0,
  rateLimitPerMinute: 1200,
  maxBodyBytes: 262_144,
  maxSocketMessageBytes: 4096,
  maxSubscriptionsPerSocket: 200,
  signInLimits: {
    resendIntervalSeconds: 60,
    sendsPerDestinationPerHour: 5,
    sendsPerIpPerHour: 300,
    sendsPerHour: 10_000,
  },
};
