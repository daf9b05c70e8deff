import Joi from 'joi';
import { DEFAULT_CONFIG } from '../config.ts';

const { signInLimits } = DEFAULT_CONFIG;
const HTTP_URL_RULE = Joi.string().uri({ scheme: ['http', 'https'] });
const SECRET_RULE = Joi.string().min(32).required();

function createCountRule(defaultValue: number, minimum = 1): Joi.NumberSchema {
  return Joi.number().integer().min(minimum).default(defaultValue);
}

function createOptionalRule<Value>(rule: Joi.AnySchema<Value>): Joi.AnySchema<Value | undefined> {
  return rule.optional();
}

/** `.env.example` documents each variable. */
export const ENVIRONMENT_RULES = {
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .message('{#label} must start with postgres://')
    .required(),
  TOKEN_SECRET: SECRET_RULE,
  HASH_SECRET: SECRET_RULE,
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  EMAIL_FROM: Joi.string().required(),
  SMTP_REQUIRE_TLS: Joi.boolean().default(true),

  HOST: Joi.string().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  TRUSTED_PROXY_COUNT: createCountRule(DEFAULT_CONFIG.trustedProxyCount, 0),
  WEB_ALLOWED_ORIGINS: Joi.string()
    .pattern(/^(https?:\/\/[\w*.:-]+ *)+$/)
    .message('{#label} must be origins separated by spaces')
    .default('https://tiles.openfreemap.org'),

  PAYMENT_GATEWAY_MODULE: createOptionalRule(Joi.string()),
  TWILIO_ACCOUNT_SID: createOptionalRule(Joi.string().alphanum()),
  TWILIO_AUTH_TOKEN: createOptionalRule(Joi.string()),
  TWILIO_FROM: createOptionalRule(Joi.string()),
  TWILIO_API_URL: HTTP_URL_RULE.default('https://api.twilio.com'),
  EXPO_PUSH_ENABLED: Joi.boolean().default(false),
  EXPO_PUSH_ACCESS_TOKEN: createOptionalRule(Joi.string()),
  EXPO_PUSH_API_URL: HTTP_URL_RULE.default('https://exp.host'),
  OSRM_URL: createOptionalRule(HTTP_URL_RULE),
  REDIS_URL: createOptionalRule(Joi.string().uri({ scheme: ['redis', 'rediss'] })),

  LOG_LEVEL: Joi.string().lowercase().valid('debug', 'info', 'warn', 'error').default(DEFAULT_CONFIG.logLevel),
  SENTRY_DSN: createOptionalRule(HTTP_URL_RULE),
  METRICS_HOST: Joi.string().default('127.0.0.1'),
  METRICS_PORT: createOptionalRule(Joi.number().port()),

  DATABASE_POOL_SIZE: createCountRule(DEFAULT_CONFIG.databasePoolSize, 2),
  RATE_LIMIT_PER_MINUTE: createCountRule(DEFAULT_CONFIG.rateLimitPerMinute),
  MAX_BODY_BYTES: createCountRule(DEFAULT_CONFIG.maxBodyBytes),
  MAX_UPLOAD_BYTES: createOptionalRule(Joi.number().integer().min(1)),
  MAX_SOCKET_MESSAGE_BYTES: createCountRule(DEFAULT_CONFIG.maxSocketMessageBytes, 1024),
  MAX_SOCKET_BUFFER_BYTES: createCountRule(DEFAULT_CONFIG.maxSocketBufferBytes),
  MAX_SUBSCRIPTIONS_PER_SOCKET: createCountRule(DEFAULT_CONFIG.maxSubscriptionsPerSocket),
  MAX_QUEUED_QUERIES: createCountRule(DEFAULT_CONFIG.maxQueuedQueries),
  MAX_EVENT_LOOP_DELAY_MS: createCountRule(1000, 0),
  SIGN_IN_RESEND_SECONDS: createCountRule(signInLimits.resendIntervalSeconds, 0),
  SIGN_IN_SENDS_PER_DESTINATION_PER_HOUR: createCountRule(signInLimits.sendsPerDestinationPerHour),
  SIGN_IN_SENDS_PER_IP_PER_HOUR: createCountRule(signInLimits.sendsPerIpPerHour),
  SIGN_IN_SENDS_PER_HOUR: createCountRule(signInLimits.sendsPerHour),
};

type Rules = typeof ENVIRONMENT_RULES;
export type Environment = { [Name in keyof Rules]: Rules[Name] extends Joi.AnySchema<infer Value> ? Value : never };

/** Its message is meant for the operator and needs no stack trace. It never contains a variable's value. */
export class ConfigurationError extends Error {
  constructor(problems: string[]) {
    super(['Invalid configuration (see .env.example):', ...problems].join('\n- '));
  }
}

/** An empty variable counts as unset. */
function validateVariables<Result>(schema: Joi.ObjectSchema<Result>, variables: NodeJS.ProcessEnv): Result {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.validate(setVariables, {
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false } },
  });
  if (result.error) throw new ConfigurationError(result.error.details.map(({ message }) => message));
  return result.value;
}

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const schema = Joi.object<Environment>(ENVIRONMENT_RULES)
    .and('TWILIO_ACCOUNT_SID', 'TWILIO_AUTH_TOKEN', 'TWILIO_FROM')
    .label('The environment');
  return validateVariables(schema, variables);
}

export function readDatabaseUrl(variables: NodeJS.ProcessEnv): string {
  const { DATABASE_URL } = ENVIRONMENT_RULES;
  return validateVariables(Joi.object<Pick<Environment, 'DATABASE_URL'>>({ DATABASE_URL }), variables).DATABASE_URL;
}
