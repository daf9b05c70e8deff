/** An `SmsSender`, `EmailSender` and `Notifier` that records what it is given and can be made to fail. */
export class RecordingMessaging {
  readonly messages = [];
  readonly notifications = [];
  isAvailable = true;

  getLatestCode(to: string) {
    return this.messages.findLast((message) => message.to === to)?.text.match(/\d{6}/)[0];
  }

  async sendSms(message) {
    this.assertAvailable();
    this.messages.push(message);
  }

  sendEmail(message) {
    return this.sendSms(message);
  }

  async sendNotifications(notifications) {
    this.assertAvailable();
    this.notifications.push(...notifications);
    return [];
  }

  async fetchReceipts() {
    return [];
  }

  private assertAvailable() {
    if (!this.isAvailable) throw new Error('Scripted failure of the messaging provider');
  }
}
