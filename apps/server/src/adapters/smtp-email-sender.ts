import type { EmailSender } from './messaging.ts';

interface SmtpOptions {
  /** `smtps://user:password@host:465` for implicit TLS, or `smtp://user:password@host:587` for STARTTLS. */
  url: string;
  from: string;
  /** If false, a server that does not offer STARTTLS receives the codes in clear text. */
  requiresTls: boolean;
  timeoutMs?: number;
}

export function createSmtpEmailSender({ url, from, requiresTls, timeoutMs = 10_000 }: SmtpOptions): EmailSender {
  const { protocol, hostname, port, username, password } = new URL(url);
  const transportOptions = {
    host: hostname,
    port: port ? Number(port) : undefined,
    secure: protocol === 'smtps:',
    requireTLS: requiresTls,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  };

  return {
    async sendEmail({ to, subject, text }) {
      // Loaded on first use, which shortens start-up. Each message has its own connection.
      const { createTransport } = await import('nodemailer');
      // One recipient per message, so that a refusal rejects instead of being reported as a partial result.
      await createTransport(transportOptions)
        .sendMail({ from, to: { name: '', address: to }, subject, text })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // The original error is dropped, because the server's reply can quote the recipient or the message.
          throw new Error(`SMTP delivery failed with code=${code} and responseCode=${responseCode ?? 'none'}`);
        });
    },
  };
}
