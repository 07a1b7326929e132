import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface MailServer {
  url: string;
  /** Returns the sign-in code in the newest message to `recipient`. */
  readLatestCode: (recipient: string) => string;
  stop: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port, which keeps the newest message to each recipient. */
export async function startMailServer(): Promise<MailServer> {
  const messages = new Map<string, string>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acknowledge) {
      text(stream).then((message) => {
        envelope.rcptTo.forEach(({ address }) => messages.set(address, message));
        acknowledge();
      }, acknowledge);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function readLatestCode(recipient: string): string {
    const message = messages.get(recipient) ?? '';
    const code = /\b\d{6}\b/.exec(message.slice(message.indexOf('\r\n\r\n')))?.[0];
    if (!code) throw new Error(`no sign-in code was mailed to ${recipient}`);
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    readLatestCode,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
