import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpSender } from '@/server/adapters/mail';

function decodeQuotedPrintable(encoded: string) {
  const bytes = encoded
    .replaceAll('=\r\n', '')
    .replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

/** Splits a single-part message into its raw headers and its decoded body. */
function parseMessage(source: string) {
  const separatorIndex = source.indexOf('\r\n\r\n');
  const headers = source.slice(0, separatorIndex);
  const encodedBody = source.slice(separatorIndex).trim();
  const isBase64 = headers.includes('Content-Transfer-Encoding: base64');
  return {
    headers,
    body: isBase64 ? Buffer.from(encodedBody, 'base64').toString() : decodeQuotedPrintable(encodedBody),
  };
}

/** A real SMTP server on a free local port, and the production mail adapter pointed at it. */
export async function startSmtpServer() {
  const messages = [];
  let isRefusing = false;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, finish) {
      const source = await text(stream);
      if (isRefusing) return finish(Object.assign(new Error('Try again later'), { responseCode: 451 }));
      messages.push({ to: session.envelope.rcptTo[0].address, ...parseMessage(source) });
      finish();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const listMessages = (address: string) => messages.filter((message) => message.to === address);
  return {
    mail: createSmtpSender({
      url: `smtp://127.0.0.1:${listener.address().port}`,
      from: 'Senlam <no-reply@example.com>',
    }),
    listMessages,
    getLastCode: (address: string) => listMessages(address).at(-1).body.match(/\d{6}/)[0],
    setRefusing: (value: boolean) => void (isRefusing = value),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
