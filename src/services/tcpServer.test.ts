import { LAN_ADDRESS, loadTcpAdapter } from '../../test/api/loadTcpAdapter';

const PORT_IN_USE = 'bind failed: EADDRINUSE (Address already in use)';

let adapter: ReturnType<typeof loadTcpAdapter>;

beforeEach(() => {
  jest.useFakeTimers();
  adapter = loadTcpAdapter();
});

function listen(host = LAN_ADDRESS) {
  return adapter.settle(adapter.server.listen({ ...adapter.options, host }));
}

describe('listen', () => {
  test('binds the given address only', async () => {
    await listen();

    expect(adapter.android.getBoundAddresses()).toEqual([
      { host: LAN_ADDRESS, port: 2323 },
    ]);
  });

  test.each(['', '0.0.0.0'])('refuses the wildcard host %j', async host => {
    expect(await listen(host)).toEqual({ status: 'failed' });
    expect(adapter.android.getBoundAddresses()).toEqual([]);
  });

  test('retries a port that is held briefly', async () => {
    adapter.android.bindErrors.push(PORT_IN_USE, PORT_IN_USE);

    expect((await listen()).status).toBe('listening');
  });

  test('reports a port that stays in use', async () => {
    adapter.android.bindErrors.push(PORT_IN_USE, PORT_IN_USE, PORT_IN_USE);

    expect(await listen()).toEqual({ status: 'portInUse' });
  });

  test('reports any other bind error as a failure', async () => {
    adapter.android.bindErrors.push('bind failed: EADDRNOTAVAIL');

    expect(await listen()).toEqual({ status: 'failed' });
  });

  test('leaves no subscription after failed binds', async () => {
    adapter.android.bindErrors.push(PORT_IN_USE, PORT_IN_USE, PORT_IN_USE);

    await listen();

    expect(adapter.android.getSubscriptionCount()).toBe(0);
  });

  test('waits for an earlier close before it binds', async () => {
    const listener = await adapter.startListening();

    listener.close();
    const result = adapter.server.listen(adapter.options);
    await adapter.android.runThreads();

    expect(jest.getTimerCount()).toBe(0);
    expect((await result).status).toBe('listening');
  });
});

describe('close', () => {
  test('resolves only when the port is free', async () => {
    const listener = await adapter.startListening();

    const boundAddresses = listener
      .close()
      .then(adapter.android.getBoundAddresses);

    expect(await adapter.settle(boundAddresses)).toEqual([]);
  });

  test('can be called twice while a connection is open', async () => {
    const listener = await adapter.startListening();
    adapter.android.connect();

    await adapter.settle(Promise.all([listener.close(), listener.close()]));

    expect(adapter.android.getBoundAddresses()).toEqual([]);
  });

  test('leaves no subscription', async () => {
    const listener = await adapter.startListening();

    await adapter.settle(listener.close());

    expect(adapter.android.getSubscriptionCount()).toBe(0);
  });

  test('drops a connection that was accepted before the native close', async () => {
    const listener = await adapter.startListening();
    listener.close();
    await jest.advanceTimersByTimeAsync(0);

    const client = adapter.android.connect();
    await adapter.android.runThreads();

    expect(client.isClosed).toBe(true);
    expect(adapter.connections).toEqual([]);
  });
});

describe('an error while listening', () => {
  test('is reported', async () => {
    await adapter.startListening();

    adapter.android.failServers('accept failed');

    expect(adapter.options.onError).toHaveBeenCalledWith(
      new Error('accept failed'),
    );
  });

  test('makes a later close harmless', async () => {
    const listener = await adapter.startListening();
    adapter.android.connect();
    adapter.android.failServers('accept failed');

    await adapter.settle(listener.close());

    expect(adapter.android.getBoundAddresses()).toEqual([]);
  });

  test('does not close a closing server again', async () => {
    const listener = await adapter.startListening();
    adapter.android.connect();
    const closed = listener.close();
    await jest.advanceTimersByTimeAsync(0);

    adapter.android.failServers('accept failed');
    await adapter.settle(closed);

    expect(adapter.options.onError).not.toHaveBeenCalled();
  });
});
