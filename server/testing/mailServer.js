import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on the loopback, until `t` ends. It turns away addresses at refused.example, quoting them. */
export async function mailServerFor(t) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, decide) =>
      decide(address.endsWith('@refused.example') ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), source: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  return {
    url,
    settings: { SMTP_URL: url, MAIL_FROM: 'deals@example.com' },
    inbox,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
    codesFor: (email) =>
      inbox.filter(({ to }) => to.includes(email)).map(({ source }) => /^Subject: (\d{6})/m.exec(source)[1]),
  };
}
