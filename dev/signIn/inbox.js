import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST, PORTS } from '../addresses.js';

const MAX_MESSAGES = 200;

/** Starts a mail server that delivers nothing. Gives the list of what it is sent, newest first. */
export async function openInbox() {
  const messages = [];

  async function receive(stream, { envelope }) {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const receivedAt = Date.now();
    messages.unshift(
      ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text, receivedAt })),
    );
    messages.splice(MAX_MESSAGES);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receive),
  });
  smtp.on('error', (error) => console.error(`The loopback mail server: ${error.message}`));
  await once(smtp.listen(PORTS.smtp, HOST), 'listening');
  return messages;
}
