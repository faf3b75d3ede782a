import { Buffer } from 'buffer';
import { loadTcpAdapter } from '../../test/api/loadTcpAdapter';

async function openConnection() {
  const { android, connections, connectionListener, startListening } =
    loadTcpAdapter();
  await startListening();
  const idleSubscriptionCount = android.getSubscriptionCount();
  const client = android.connect('192.0.2.77');
  return {
    android,
    client,
    connection: connections[0],
    listener: connectionListener,
    idleSubscriptionCount,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('reports the remote address', async () => {
  const { connection } = await openConnection();

  expect(connection.remoteAddress).toBe('192.0.2.77');
});

test('delivers received bytes', async () => {
  const { client, listener } = await openConnection();

  client.send('18 °C');

  expect(listener.onData).toHaveBeenCalledWith(Buffer.from('18 °C'));
});

test('end sends every byte before it closes', async () => {
  const { android, client, connection } = await openConnection();

  connection.write(Buffer.from('interim '));
  connection.end(Buffer.from('final'));
  await android.runThreads();

  expect(client).toMatchObject({
    receivedText: 'interim final',
    isClosed: true,
  });
});

test('end without bytes waits for an earlier write', async () => {
  const { android, client, connection } = await openConnection();

  connection.write(Buffer.from('error'));
  connection.end(new Uint8Array(0));
  await android.runThreads();

  expect(client).toMatchObject({ receivedText: 'error', isClosed: true });
});

test('a client that has stopped sending still gets its response', async () => {
  const { android, client, connection } = await openConnection();
  client.stopSending();
  await android.runThreads();

  connection.end(Buffer.from('response'));
  await android.runThreads();

  expect(client.receivedText).toBe('response');
});

describe.each(['write', 'end'] as const)('%s is ignored', method => {
  test('after end', async () => {
    const { android, client, connection } = await openConnection();
    connection.end(Buffer.from('response'));
    await android.runThreads();

    connection[method](Buffer.from('late'));
    await android.runThreads();

    expect(client.receivedText).toBe('response');
  });

  test('after destroy', async () => {
    const { android, client, connection } = await openConnection();
    connection.destroy();

    connection[method](Buffer.from('late'));
    await android.runThreads();

    expect(client.receivedText).toBe('');
  });

  test('after a failed write', async () => {
    const { android, client, connection } = await openConnection();
    client.isWriteFailing = true;
    connection.write(Buffer.from('interim'));
    await android.runThreads();

    expect(() => connection[method](Buffer.from('late'))).not.toThrow();
  });
});

test('a failed final write closes the connection once', async () => {
  const { android, client, connection, listener } = await openConnection();
  client.isWriteFailing = true;

  connection.end(Buffer.from('response'));
  await android.runThreads();

  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('destroy closes a connection whose final write is pending', async () => {
  const { android, client, connection } = await openConnection();
  connection.end(Buffer.from('response'));

  connection.destroy();
  await android.runThreads();

  expect(client).toMatchObject({ receivedText: '', isClosed: true });
});

test('bytes that were queued before destroy are dropped', async () => {
  const { client, connection, listener } = await openConnection();
  connection.destroy();

  client.send('queued');

  expect(listener.onData).not.toHaveBeenCalled();
});

test('a closed connection leaves no subscription', async () => {
  const { android, connection, idleSubscriptionCount } = await openConnection();

  connection.destroy();
  await android.runThreads();

  expect(android.getSubscriptionCount()).toBe(idleSubscriptionCount);
});
