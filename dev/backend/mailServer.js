import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../ports.js';

// Mail to this reserved domain is refused, so that a delivery failure can be tried.
const UNDELIVERABLE_DOMAIN = '.invalid';

/** Starts a loopback SMTP server that passes each `{ to, subject, text }` to `onMail`. */
export async function startMailServer({ port, onMail }) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, session, callback) => callback(null, { user: username }),
    onRcptTo: ({ address }, session, callback) =>
      callback(address.endsWith(UNDELIVERABLE_DOMAIN) ? new Error('Unknown mailbox') : null),
    async onData(stream, session, callback) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text });
      callback();
    },
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return { stop: () => new Promise((resolve) => server.close(resolve)) };
}
