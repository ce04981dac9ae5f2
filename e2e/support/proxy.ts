import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** One phone's TCP link to the server. Cutting it also drops that phone's WebSocket. */
export interface Proxy {
  url: string;
  setConnected(isConnected: boolean): void;
  close(): void;
}

export async function startProxy(serverPort: number): Promise<Proxy> {
  const sockets = new Set<Socket>();
  let acceptsConnections = true;

  const listener = createServer((socket) => {
    if (!acceptsConnections) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(serverPort, '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function setConnected(isConnected: boolean): void {
    acceptsConnections = isConnected;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    setConnected,
    close() {
      setConnected(false);
      listener.close();
    },
  };
}
