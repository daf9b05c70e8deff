import type { CountryCode } from '@superapp/domain/countries.ts';
import type { PaymentPurpose, UserRole } from '@superapp/domain/enums.ts';
import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './adapters/clock.ts';
import type { ErrorReporter } from './adapters/error-reporter.ts';
import type { EventBus, ServerEvent } from './adapters/event-bus.ts';
import type { EmailSender, Notifier, SmsSender } from './adapters/messaging.ts';
import type { PaymentGateway } from './adapters/payment-gateway.ts';
import type { RouteEstimator } from './adapters/route-estimator.ts';
import type { ServerConfig } from './config.ts';
import type { Database, Row } from './db/database.ts';
import type { Job, JobQueue } from './jobs/job-queue.ts';
import type { SessionTokenCodec } from './modules/auth/session-token.ts';
import type { LedgerEntry } from './modules/ledger/ledger-entry.ts';

/** What an entry point supplies. A null provider disables the features that need it. */
export interface Adapters {
  clock: Clock;
  paymentGateway: PaymentGateway | null;
  smsSender: SmsSender | null;
  emailSender: EmailSender;
  notifier: Notifier | null;
  routeEstimator: RouteEstimator;
  errorReporter?: ErrorReporter;
}

/** `sequence` is omitted, because the database assigns it after a deferred insert. */
export type PaymentRow = Omit<Row<'payments'>, 'sequence'>;

/** Connects a payment to what it pays for, so that the payments module does not import its callers. */
export interface PaymentPurposePolicy {
  /** Returns the entries that credit `payment.capturedAmount` to its recipient. */
  createCreditEntries(transaction: Transaction, payment: PaymentRow): LedgerEntry[] | Promise<LedgerEntry[]>;
  /** Runs in the transaction that records a result from the gateway. */
  handleGatewayResult?(transaction: Transaction, payment: PaymentRow): Promise<void>;
}

export interface ServerContext extends Adapters {
  config: ServerConfig;
  db: Database;
  logger: FastifyBaseLogger;
  eventBus: EventBus;
  jobQueue: JobQueue;
  sessionTokenCodec: SessionTokenCodec;
  paymentPurposePolicies: Record<PaymentPurpose, PaymentPurposePolicy>;
}

export interface Transaction {
  context: ServerContext;
  db: Database;
  /** One reading of the clock for the whole transaction. */
  now: Date;
  /** The job commits with the transaction. */
  enqueueJob(job: Job): void;
  /** The event is published after the commit. */
  publishEvent(event: ServerEvent): void;
}

/** The signed-in caller, as read from the database for this request. */
export interface Actor {
  userId: string;
  sessionId: string;
  role: UserRole;
  country: CountryCode | null;
  merchantId: string | null;
}
