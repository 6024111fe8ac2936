import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

/** A free port below those that the system hands out, so that nothing takes it while its server is down. */
export async function steadyPort(): Promise<number> {
  const port = randomInt(10_000, 32_000);
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch {
    return steadyPort();
  }
  await once(listener.close(), 'close');
  return port;
}

/** Passes each connection to the next of the origins, and counts the bytes that come back. */
export async function startRelay(origins: string[]) {
  let turn = 0;
  const listener = createServer({ noDelay: true }, (client) => {
    const port = Number(new URL(origins[turn++ % origins.length] ?? '').port);
    const server = connect({ port, host: '127.0.0.1', noDelay: true });
    server.on('data', (bytes: Buffer) => {
      relay.received += bytes.length;
      if (relay.received < relay.hangsUpAt) return;
      relay.hangsUpAt = Infinity;
      server.destroy();
    });
    pipeline(client, server, client, () => undefined);
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  const origin = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const relay = { origin, received: 0, hangsUpAt: Infinity };
  return relay;
}
