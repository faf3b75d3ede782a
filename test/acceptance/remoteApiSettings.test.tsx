import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_LAN_ADDRESS } from '../../dev/network.fake';
import type { LaunchOptions } from '../prepareDevice';
import { advanceTime, renderApp, runInAct } from '../renderApp';
import { getTab } from './support/screenQueries';
import {
  enterText,
  openSettings,
  pressButton,
  pressSwitch,
  sendHubCommand,
} from './support/userActions';

const INVALID_PORT_MESSAGE = 'Enter a port from 1024 to 65535';

async function renderApiSection(options: LaunchOptions = {}) {
  const app = await renderApp({ scenario: 'owned', ...options });
  await openSettings('Remote API');
  return {
    ...app,
    getBoundPorts: () =>
      app.device.tcpServer.getBoundAddresses().map(({ port }) => port),
  };
}

async function savePort(text: string) {
  await enterText('Port', text);
  await runInAct(() => fireEvent(screen.getByLabelText('Port'), 'blur'));
}

describe('the switch', () => {
  test('stops the server', async () => {
    const { getBoundPorts } = await renderApiSection();

    await pressSwitch('Remote API');

    expect(getBoundPorts()).toEqual([]);
  });

  test('shows Off once the server has stopped', async () => {
    await renderApiSection();

    await pressSwitch('Remote API');

    expect(getTab('Remote API')).toHaveTextContent(/Off/);
  });

  test('starts the server and shows Listening', async () => {
    await renderApiSection({ values: { apiEnabled: false } });

    await pressSwitch('Remote API');

    expect(screen.getByText(/Listening · no request yet/)).toBeOnTheScreen();
  });

  test('starts the server without Pro', async () => {
    const { getBoundPorts } = await renderApiSection({
      scenario: 'free',
      values: { apiEnabled: false },
    });

    await pressSwitch('Remote API');

    expect(getBoundPorts()).toEqual([2323]);
  });

  test('shows "Pro required" without Pro', async () => {
    await renderApiSection({
      scenario: 'free',
      values: { apiEnabled: false },
    });

    await pressSwitch('Remote API');

    expect(screen.getByText(/Pro required · /)).toBeOnTheScreen();
  });
});

describe('the status', () => {
  test.each([
    [0, '0 s'],
    [59_999, '59 s'],
    [60_000, '1 min'],
  ])('%i ms after a request shows the age %s', async (elapsedMs, age) => {
    const { device } = await renderApiSection();
    await sendHubCommand(device, '/api/wake');

    await advanceTime(elapsedMs);

    expect(screen.getByText(new RegExp(`request ${age} ago`))).toBeVisible();
  });

  test('is "No network", with no address, after a disconnection', async () => {
    const { device } = await renderApiSection();

    await runInAct(() => device.network.setConnected(false));

    expect(screen.getByText(/No network · /)).toBeOnTheScreen();
    expect(screen.queryByText(/http:/)).toBeNull();
  });

  test('is "Port in use" for a port that another app holds', async () => {
    const { device } = await renderApiSection();
    device.tcpServer.busyPorts = [8080];

    await savePort('8080');

    expect(screen.getByText(/Port in use · /)).toBeOnTheScreen();
  });

  test('is "Can’t listen" after another bind failure', async () => {
    const { device } = await renderApiSection();
    device.tcpServer.isListenFailing = true;

    await savePort('8080');

    expect(screen.getByText(/Can’t listen · /)).toBeOnTheScreen();
  });
});

describe('the address', () => {
  test('follows the LAN address', async () => {
    const { device } = await renderApiSection();

    await runInAct(() => device.network.setLanAddress('192.0.2.7'));

    expect(screen.getByText('http://192.0.2.7:2323')).toBeOnTheScreen();
  });

  test('can be copied', async () => {
    const { device } = await renderApiSection();

    await pressButton('Copy the address');

    expect(device.clipboard.text).toBe(`http://${DEFAULT_LAN_ADDRESS}:2323`);
  });
});

describe('the port', () => {
  test.each([1024, 65535])('%i moves the server', async port => {
    const { getBoundPorts } = await renderApiSection();

    await savePort(String(port));

    expect(getBoundPorts()).toEqual([port]);
  });

  test.each(['1023', '65536', '', '2323.5', '0x9a7'])(
    '%p is rejected',
    async text => {
      const { getBoundPorts } = await renderApiSection();

      await savePort(text);

      expect(screen.getByText(INVALID_PORT_MESSAGE)).toBeOnTheScreen();
      expect(getBoundPorts()).toEqual([2323]);
    },
  );

  test('is saved when Settings closes during editing', async () => {
    const { getBoundPorts } = await renderApiSection();
    await enterText('Port', '8080');

    await pressButton('Close');

    expect(getBoundPorts()).toEqual([8080]);
  });
});
