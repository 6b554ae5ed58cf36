import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { Readable } from 'node:stream';
import { addCleanup } from '../../support/cleanups';
import { backendAddress } from '../../support/database';

function countMatches(stream: Readable, marker: string, onMatches: (count: number) => void) {
  let tail = '';
  stream.on('data', (chunk) => {
    const text = tail + chunk;
    onMatches(text.split(marker).length - 1);
    tail = text.slice(1 - marker.length);
  });
}

/** Forwards to the Firestore emulator, and counts the queries and documents on the wire. */
export async function startCountingProxy() {
  const counts = { queries: 0, documents: 0 };
  const server = createServer((incoming, outgoing) => {
    const { method, url: path } = incoming;
    const headers = { ...incoming.headers, 'accept-encoding': 'identity' };
    const { host, ports } = backendAddress;
    const upstream = request({ host, port: ports.firestore, method, path, headers }, (response) => {
      outgoing.writeHead(response.statusCode, response.headers);
      countMatches(response, '"documentChange"', (count) => (counts.documents += count));
      response.pipe(outgoing);
    });
    if (path.includes(':runAggregationQuery')) counts.queries += 1;
    countMatches(incoming, 'addTarget', (count) => (counts.queries += count));
    incoming.pipe(upstream).on('error', () => outgoing.destroy());
    outgoing.on('close', () => upstream.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  return { port: server.address().port as number, counts };
}
