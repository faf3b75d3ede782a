import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { screen } from '@testing-library/react-native';
import { TEST_API_TOKEN } from '../dev/credentials';
import { createNodeTcpServer } from '../dev/tcpServer.node';
import { findFreePort } from '../dev/findFreePort';
import { formatRequest, parseResponse } from '../dev/httpMessages';
import { renderApp, runInAct } from './renderApp';

test('the first load is answered at launch', async () => {
  const { stores } = await renderApp({ scenario: 'owned' });

  expect(stores.page.getState().visibleView).not.toBeNull();
});

test('advanceTime renders each retry that becomes due', async () => {
  const { device, advanceTime } = await renderApp({
    scenario: 'owned',
    setUpDevice: ({ pageViews }) => {
      pageViews.siteResponse = 'refused';
    },
  });

  await advanceTime(5000 + 10_000 + 20_000);

  expect(device.pageViews.mountCount).toBe(4);
});

test('a restart shows the app again', async () => {
  const { restart } = await renderApp();

  await restart();

  expect(screen.getByText('Welcome to Sconce')).toBeOnTheScreen();
});

test('the fake socket reaches the API', async () => {
  const { device } = await renderApp({ scenario: 'owned' });

  const response = await runInAct(() =>
    device.tcpServer.sendRequest({
      method: 'POST',
      path: '/api/sleep',
      token: TEST_API_TOKEN,
    }),
  );

  expect(response.body).toMatchObject({ panelState: 'standby' });
});

test('a real socket reaches the API under the fake timers', async () => {
  const tcpServer = createNodeTcpServer();
  const apiPort = await findFreePort();
  await renderApp({
    scenario: 'owned',
    values: { apiPort },
    services: { tcpServer },
  });

  const responseText = await runInAct(() => {
    const socket = connect(apiPort, '127.0.0.1');
    socket.write(
      formatRequest({
        method: 'GET',
        path: '/api/status',
        token: TEST_API_TOKEN,
      }),
    );
    return text(socket);
  }).finally(tcpServer.closeAll);

  expect(parseResponse(responseText).status).toBe(200);
});
