import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { addCleanup } from './cleanups';

/**
 * `refuse` closes connections, `stall` accepts them and passes nothing, and `dropResponses` passes
 * requests but no replies, which loses acknowledgements.
 */
export type ProxyMode = 'pass' | 'refuse' | 'stall' | 'dropResponses';

/** Forwards a free loopback port to `targetPort`. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'pass';

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'refuse') return void client.resetAndDestroy();
    const upstream = connect({ port: targetPort, host: '127.0.0.1', noDelay: true });
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.end();
      });
    }
    client.on('data', (chunk) => mode !== 'stall' && upstream.write(chunk));
    upstream.on('data', (chunk) => mode === 'pass' && client.write(chunk));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  function setMode(nextMode: ProxyMode) {
    // A connection that has lost bytes cannot carry on.
    if (nextMode === 'refuse' || mode !== 'pass') dropConnections();
    mode = nextMode;
  }

  addCleanup(() => {
    dropConnections();
    server.close();
  });
  return { port: server.address().port as number, setMode, dropConnections };
}
