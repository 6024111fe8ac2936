import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyServer } from 'httpxy';
import { readDocument } from './contract.ts';
import { Failure } from './run.ts';

const firstSegment = (url = '') => url.split(/[/?]/)[1];

/** Puts Metro and the server on one origin, as in production, so that the sign-in cookie works. */
export async function startProxy({ port, serverPort, metroPort }: Record<'port' | 'serverPort' | 'metroPort', number>) {
  function targetOf({ url, headers }: IncomingMessage) {
    const segment = firstSegment(url);
    const isServers = [...Object.keys(readDocument().paths), '/openapi.json', '/healthz', '/ws'].some(
      (path) => firstSegment(path) === segment,
    );
    // While developing, Expo drops the /app prefix, so /courses is both a screen and an operation.
    const isScreen = headers['sec-fetch-dest'] === 'document' && segment !== 'files' && segment !== 'openapi.json';
    return { target: isServers && !isScreen ? `http://127.0.0.1:${serverPort}` : `http://localhost:${metroPort}` };
  }

  const proxy = createProxyServer();
  const front = createServer((request, response) => {
    if (firstSegment(request.url) === 'app') {
      response.writeHead(307, { Location: request.url?.replace(/^\/app\/*/, '/') }).end();
      return;
    }
    proxy.web(request, response, targetOf(request)).catch(() => {
      if (!response.headersSent) response.writeHead(503);
      response.end();
    });
  });
  front.on('upgrade', (request, socket, head) => {
    proxy.ws(request, socket as Socket, targetOf(request), head).catch(() => socket.destroy());
  });
  await once(front.listen(port, '127.0.0.1'), 'listening').catch((error: Error) => {
    throw new Failure(`Cannot listen on port ${port} (${error.message}). Choose another with --port.`);
  });
}
