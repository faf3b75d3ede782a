import { screen } from '@testing-library/react-native';
import { MINUTE_MS, TRIAL_DURATION_MS } from '../../src/constants/limits';
import { muteConsole } from '../muteConsole';
import { advanceTime, renderApp } from '../renderApp';
import { getTab } from './support/screenQueries';
import { openSection, openSettings, pressButton } from './support/userActions';

const START_TRIAL = 'Start 24-hour trial';

function expectTrialEnded() {
  expect(getTab('Sconce Pro')).toHaveTextContent(/Trial ended/);
  expect(getTab('Remote API')).toHaveTextContent(/Off/);
  expect(getTab('Lock')).toHaveTextContent(/None/);
}

async function renderLockedTrial(elapsedMs: number) {
  const app = await renderApp({
    scenario: 'trial',
    values: { lockMode: 'pinning' },
  });
  await app.restart(elapsedMs);
  await openSettings();
  return app;
}

muteConsole('warn');

test('starting the trial shows when it ends', async () => {
  await renderApp({ scenario: 'free' });
  await openSettings('Sconce Pro');

  await pressButton(START_TRIAL);

  expect(getTab('Sconce Pro')).toHaveTextContent(/Trial until 12:00.*tomorrow/);
});

test('starting the trial enables the paid sections', async () => {
  await renderApp({ scenario: 'free' });
  await openSettings('Lock');

  await pressButton(START_TRIAL);

  expect(screen.getByRole('radio', { name: 'Pinning' })).toBeEnabled();
});

test('a trial that cannot be stored does not start', async () => {
  const { device } = await renderApp({ scenario: 'free' });
  await openSettings('Sconce Pro');
  device.keyValueStorage.isWriteFailing = true;

  await pressButton(START_TRIAL);

  expect(screen.getByText('Couldn’t save. Try again.')).toBeOnTheScreen();
  expect(getTab('Sconce Pro')).toHaveTextContent(/Free/);
});

test.each(['Lock', 'Remote API', 'PIN'])(
  'without Pro, the %s section offers the trial and the purchase',
  async sectionName => {
    await renderApp({ scenario: 'free' });

    await openSettings(sectionName);

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
  },
);

test.each(['trial', 'trial-expired', 'owned'] as const)(
  'the trial is not offered in the %s state',
  async scenario => {
    await renderApp({ scenario });

    await openSettings('Sconce Pro');

    expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
  },
);

test('a launch 24 hours later shows the trial, API and lock as ended', async () => {
  await renderLockedTrial(TRIAL_DURATION_MS);

  expectTrialEnded();
});

test('the trial ends while the app runs', async () => {
  await renderLockedTrial(TRIAL_DURATION_MS - MINUTE_MS);

  await advanceTime(MINUTE_MS);

  expectTrialEnded();
});

test('the end of the trial unlocks the tablet', async () => {
  const { device } = await renderLockedTrial(TRIAL_DURATION_MS - MINUTE_MS);

  await advanceTime(MINUTE_MS);

  expect(device.deviceLock.activeMode).toBe('none');
});

test('a purchase after the trial leaves the lock off', async () => {
  await renderLockedTrial(TRIAL_DURATION_MS);
  await openSection('Lock');

  await pressButton('Buy');

  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});
