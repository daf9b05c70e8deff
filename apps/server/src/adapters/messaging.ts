import type { NotificationData } from '@superapp/domain/contract/contact.ts';

export interface SmsSender {
  /** `to` is in E.164 format. Rejects if the provider did not accept the message. */
  sendSms(message: { to: string; text: string }): Promise<void>;
}

export interface EmailSender {
  sendEmail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface Notification {
  userId: string;
  /** One per signed-in device that allows notifications. */
  pushTokens: string[];
  title: string;
  body: string;
  data: NotificationData;
  /** Set if the notification is useless after this time, such as a job offer. */
  ttlSeconds?: number;
}

/** The outcome for one device. With a `ticketId`, a sent message gets its final outcome from `fetchReceipts`. */
export type PushResult = { pushToken: string; ticketId?: string } & (
  { status: 'accepted' | 'unregistered' } | { status: 'failed'; reason: string }
);

export const MAX_RECEIPTS_PER_REQUEST = 300;

/** Reaches users whose app is closed. Open apps are updated over the WebSocket whether or not this succeeds. */
export interface Notifier {
  sendNotifications(notifications: Notification[]): Promise<PushResult[]>;
  /** Omits the tickets whose receipt is not ready. */
  fetchReceipts(tickets: { ticketId: string; pushToken: string }[]): Promise<PushResult[]>;
}
