import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Forwards a free loopback port to PostgreSQL for the test `context`. `silenceConnections()` leaves
 * the connections of that moment open and passes nothing more over them, as after a failover.
 */
export async function startDatabaseProxy(context, databaseUrl) {
  const url = new URL(databaseUrl);
  const databaseAddress = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];
  const proxy = createServer((clientSocket) => {
    const databaseSocket = connect(databaseAddress);
    clientSocket.on('error', () => databaseSocket.destroy());
    databaseSocket.on('error', () => clientSocket.destroy());
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
    sockets.push(clientSocket, databaseSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  context.after(() => {
    sockets.forEach((socket) => socket.destroy());
    proxy.close();
  });

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: url.href,
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe()),
  };
}
