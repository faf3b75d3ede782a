import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/constants/limits';
import { muteConsole } from '../muteConsole';
import { TEST_PAGE_URL, type LaunchOptions } from '../prepareDevice';
import { renderApp } from '../renderApp';
import { getTab } from './support/screenQueries';
import { openSettings, pressButton } from './support/userActions';

async function renderProSection(options: LaunchOptions = { scenario: 'free' }) {
  const app = await renderApp(options);
  await openSettings('Sconce Pro');
  return app;
}

muteConsole('warn');

describe('Buy', () => {
  test('shows Owned after a purchase', async () => {
    await renderProSection();

    await pressButton('Buy');

    expect(getTab('Sconce Pro')).toHaveTextContent(/Owned/);
  });

  test.each([
    ['free', /Free/],
    ['trial', /Trial until/],
    ['trial-expired', /Trial ended/],
  ] as const)('keeps the %s state on a cancel', async (scenario, status) => {
    const { device } = await renderProSection({ scenario });
    device.billing.purchaseResult = 'cancel';

    await pressButton('Buy');

    expect(getTab('Sconce Pro')).toHaveTextContent(status);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows "Purchase failed, try again" on an error', async () => {
    const { device } = await renderProSection();
    device.billing.purchaseResult = 'error';

    await pressButton('Buy');

    expect(screen.getByText('Purchase failed, try again')).toBeOnTheScreen();
  });

  test('succeeds on a second try', async () => {
    const { device } = await renderProSection();
    device.billing.purchaseResult = 'error';
    await pressButton('Buy');
    device.billing.purchaseResult = 'owned';

    await pressButton('Buy');

    expect(getTab('Sconce Pro')).toHaveTextContent(/Owned/);
  });

  test('is disabled while the store is open', async () => {
    const { device } = await renderProSection();
    device.billing.delayMs = 5000;

    await pressButton('Buy');

    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('works on a locked tablet', async () => {
    await renderProSection({
      scenario: 'trial',
      values: { lockMode: 'pinning' },
    });

    await pressButton('Buy');

    expect(getTab('Sconce Pro')).toHaveTextContent(/Owned/);
  });

  test('locks a locked tablet again on return', async () => {
    const { device } = await renderProSection({
      scenario: 'trial',
      values: { lockMode: 'pinning' },
    });

    await pressButton('Buy');

    expect(device.deviceLock.activeMode).toBe('pinning');
  });

  test('is not offered once Pro is owned', async () => {
    await renderProSection({ scenario: 'owned' });

    expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  });
});

describe('Restore purchase', () => {
  test('finds a purchase made on another tablet', async () => {
    const { device } = await renderProSection();
    device.billing.isRestorable = true;

    await pressButton('Restore purchase');

    expect(getTab('Sconce Pro')).toHaveTextContent(/Owned/);
  });

  test('says when the account has no purchase', async () => {
    await renderProSection();

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No purchase found/);
  });

  test('says when the store cannot be reached', async () => {
    const { device } = await renderProSection();
    device.billing.isFailing = true;

    await pressButton('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/reach the store/);
  });
});

test.each([
  ['slow', { delayMs: HOUR_MS }],
  ['failing', { isFailing: true }],
])('a %s store does not delay the page', async (_description, billingState) => {
  const { stores } = await renderApp({
    scenario: 'owned',
    setUpDevice({ billing }) {
      Object.assign(billing, billingState);
    },
  });

  expect(stores.page.getState().visibleView?.url).toBe(TEST_PAGE_URL);
});
