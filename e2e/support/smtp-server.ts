/** The SMTP server that Playwright starts. It writes each recipient's latest message to a file. */
import { createWriteStream, mkdirSync, rmSync } from 'node:fs';
import { pipeline } from 'node:stream';

import { SMTPServer } from 'smtp-server';

import { getMessagePath, MAIL_DIRECTORY, SMTP_PORT, UNDELIVERABLE_PREFIX } from './mailbox';

rmSync(MAIL_DIRECTORY, { recursive: true, force: true });
mkdirSync(MAIL_DIRECTORY, { recursive: true });

const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, callback) {
    const outage = Object.assign(new Error('Service not available'), { responseCode: 421 });
    callback(address.startsWith(UNDELIVERABLE_PREFIX) ? outage : null);
  },
  onData(message, { envelope }, callback) {
    pipeline(message, createWriteStream(getMessagePath(envelope.rcptTo[0]!.address)), callback);
  },
});
// Playwright's readiness check resets its connection, which would otherwise end the process.
server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
server.listen(SMTP_PORT, '127.0.0.1');
