import type {
  EmailSender,
  Notification,
  Notifier,
  PushResult,
  SmsSender,
} from '@superapp/server/adapters/messaging.ts';

const MAX_STORED_MESSAGES = 2000;

export interface FakeMessage {
  to: string;
  text: string;
}

/** Stores and logs SMS and e-mail instead of sending them, and logs notifications. */
export class FakeMessaging implements SmsSender, EmailSender, Notifier {
  private messages: FakeMessage[] = [];
  private readonly logLine: (line: string) => void;

  constructor(logLine: (line: string) => void) {
    this.logLine = logLine;
  }

  /** Newest first. Without `to`, returns the messages of every recipient. */
  readonly readMessages = (to?: string): FakeMessage[] =>
    // An unencoded plus sign in a query string arrives as a space.
    this.messages.filter((message) => !to || message.to === to.toLowerCase().replace(/^ /, '+'));

  async sendSms({ to, text }: FakeMessage): Promise<void> {
    this.messages = [{ to, text }, ...this.messages.slice(0, MAX_STORED_MESSAGES)];
    this.logLine(`Message to ${to}: ${text}`);
  }

  sendEmail(message: FakeMessage): Promise<void> {
    return this.sendSms(message);
  }

  async sendNotifications(notifications: Notification[]): Promise<PushResult[]> {
    for (const { title, data } of notifications) this.logLine(`Notification to ${data.audience}: ${title}`);
    return [];
  }

  async fetchReceipts(): Promise<PushResult[]> {
    return [];
  }
}
