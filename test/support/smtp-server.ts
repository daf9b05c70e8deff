import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, without TLS, that accepts the user `mailer` with the password `p@ss`. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: username === 'mailer' && password === 'p@ss' && username }),
    async onData(stream, { envelope }, callback) {
      messages.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.on('error', () => undefined).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${listener.address().port}`,
    messages,
    close: () => smtpServer.close(),
  };
}
