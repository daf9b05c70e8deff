export interface SmsSender {
  /** `to` is in E.164 format. Rejects if the provider did not accept the message. */
  sendSms(message: { to: string; text: string }): Promise<void>;
}

export interface EmailSender {
  sendEmail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface Notification {
  userId: string;
  title: string;
  body: string;
  /** Identifiers only: the app refetches the record. */
  data: { audience: 'customer' | 'merchant' | 'courier'; orderId: string };
  /** Set if the notification is useless after this time, such as a job offer. */
  ttlSeconds?: number;
}

/** Reaches users whose app is closed. Open apps are updated over the WebSocket whether or not this succeeds. */
export interface Notifier {
  sendNotifications(notifications: Notification[]): Promise<void>;
}
