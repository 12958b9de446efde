import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { postJson } from '@/server/adapters/post-json';

test('a redirect to a page that answers 200 is a failure', async () => {
  const gateway = createServer((request, response) => {
    response.writeHead(request.url === '/home' ? 200 : 301, { Location: '/home' }).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());

  await expect(postJson(`http://127.0.0.1:${gateway.address().port}/refunds`, '{}', {})).rejects.toThrow(
    'status 301',
  );
});
