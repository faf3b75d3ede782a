import { seedPin } from '../../dev/scenarios';
import { advanceTime, startStores } from '../../test/startStores';
import { pauseActivity } from '../../test/stores/pauseActivity';
import { MINUTE_MS } from '../constants/limits';

describe('without a saved page, the app starts', () => {
  test('in Setup', async () => {
    const { screen } = (await startStores()).stores;

    expect(screen.getState().baseScreen).toBe('Setup');
  });

  test('in the Panel when a PIN is stored', async () => {
    const { screen } = (await startStores({ setUpDevice: seedPin })).stores;

    expect(screen.getState().baseScreen).toBe('Panel');
  });

  test('in the Panel when a lock is stored', async () => {
    const { stores } = await startStores({
      scenario: 'owned',
      values: { pageUrl: null, lockMode: 'pinning' },
    });

    expect(stores.screen.getState().baseScreen).toBe('Panel');
  });
});

test('removing the page does not open Setup', async () => {
  const { screen, storage } = (await startStores({ scenario: 'free' })).stores;

  await storage.save({ pageUrl: null });

  expect(screen.getState().baseScreen).toBe('Panel');
});

describe('open Settings', () => {
  async function startInSettings() {
    const started = await startStores({ scenario: 'free' });
    await started.stores.screen.openSettings();
    return started;
  }

  test.each([
    [5 * MINUTE_MS - 1, true],
    [5 * MINUTE_MS, false],
  ])('after %i ms without a touch are open: %s', async (elapsedMs, isOpen) => {
    const { screen } = (await startInSettings()).stores;

    await advanceTime(elapsedMs);

    expect(screen.getState().isSettingsOpen).toBe(isOpen);
  });

  test('stay open for 5 minutes from the last touch', async () => {
    const { screen, activity } = (await startInSettings()).stores;
    await advanceTime(4 * MINUTE_MS);

    activity.recordInteraction();
    await advanceTime(5 * MINUTE_MS - 1);

    expect(screen.getState().isSettingsOpen).toBe(true);
  });

  test('are closed on resume after a pause of 5 minutes', async () => {
    const { stores, device } = await startInSettings();

    pauseActivity(device, 5 * MINUTE_MS);

    expect(stores.screen.getState().isSettingsOpen).toBe(false);
  });

  test('decline an open confirmation when they time out', async () => {
    const { confirmation } = (await startInSettings()).stores;
    const isConfirmed = confirmation.request('clearSiteData');

    await advanceTime(5 * MINUTE_MS);

    expect(await isConfirmed).toBe(false);
  });

  test('stay open when the sheet above them is closed', async () => {
    const { screen, confirmation } = (await startInSettings()).stores;
    confirmation.request('clearSiteData');

    screen.closeTopOverlay();

    expect(screen.getState().isSettingsOpen).toBe(true);
  });
});

test.each([
  [5 * MINUTE_MS - 1, true],
  [5 * MINUTE_MS, false],
])(
  'after %i ms without a touch the PIN prompt is open: %s',
  async (elapsedMs, isOpen) => {
    const { stores } = await startStores({ scenario: 'owned-with-pin' });
    stores.screen.openSettings();

    await advanceTime(elapsedMs);

    expect(stores.pinPrompt.getState().step !== null).toBe(isOpen);
  },
);
