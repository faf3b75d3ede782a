import type {
  TcpListenOptions,
  TcpListenResult,
  TcpServer,
} from '../src/types/tcp';
import {
  formatRequest,
  parseResponse,
  type HubRequest,
  type HubResponse,
} from './httpMessages';
import type { FakeNetwork } from './network.fake';
import type { FakeProcess } from './process.fake';
import { connectFakeClient, type FakeTcpClient } from './tcpClient.fake';

const DEFAULT_HUB_ADDRESS = '192.0.2.10';

export interface FakeTcpServer {
  /** Ports that another app holds. */
  busyPorts: number[];
  isListenFailing: boolean;
  listenDelayMs: number;
  listenCount: number;
  getBoundAddresses(): { host: string; port: number }[];
  getConnectionCount(): number;
  /** Throws when nothing listens on the tablet's current LAN address. */
  connect(remoteAddress?: string): FakeTcpClient;
  sendRequest(
    request: HubRequest,
    remoteAddress?: string,
  ): Promise<HubResponse>;
  /** Closes every listening socket with an error. */
  failListeners(): void;
  createService(appProcess: FakeProcess): TcpServer;
}

interface Binding extends TcpListenOptions {
  appProcess: FakeProcess;
}

export function createFakeTcpServer(network: FakeNetwork): FakeTcpServer {
  const bindings = new Set<Binding>();
  const openClients = new Set<FakeTcpClient>();

  function bindSocket(binding: Binding): TcpListenResult {
    const { appProcess, host, port } = binding;
    fake.listenCount += 1;
    if (fake.isListenFailing || host !== network.getStatus().lanAddress) {
      return { status: 'failed' };
    }
    if (
      fake.busyPorts.includes(port) ||
      [...bindings].some(other => other.host === host && other.port === port)
    ) {
      return { status: 'portInUse' };
    }
    const unbind = appProcess.register(bindings, binding);
    return {
      status: 'listening',
      listener: { close: () => appProcess.run(unbind) },
    };
  }

  const fake: FakeTcpServer = {
    busyPorts: [],
    isListenFailing: false,
    listenDelayMs: 0,
    listenCount: 0,

    getBoundAddresses: () =>
      [...bindings].map(({ host, port }) => ({ host, port })),
    getConnectionCount: () => openClients.size,

    connect(remoteAddress = DEFAULT_HUB_ADDRESS) {
      const { lanAddress } = network.getStatus();
      const binding = [...bindings].find(({ host }) => host === lanAddress);
      if (!binding) {
        throw new Error('Connection refused');
      }
      return connectFakeClient(
        binding.appProcess,
        binding.onConnection,
        remoteAddress,
        openClients,
      );
    },

    async sendRequest(request, remoteAddress) {
      const client = fake.connect(remoteAddress);
      client.send(formatRequest(request));
      return parseResponse(await client.closed);
    },

    failListeners() {
      [...bindings].forEach(binding => {
        bindings.delete(binding);
        binding.onError(new Error('The listening socket failed'));
      });
    },

    createService(appProcess) {
      openClients.forEach(client => client.close());
      return {
        listen: options =>
          appProcess.run(
            () => bindSocket({ ...options, appProcess }),
            fake.listenDelayMs,
          ),
      };
    },
  };
  return fake;
}
