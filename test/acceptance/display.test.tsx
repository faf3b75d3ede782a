import { fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/limits';
import { muteConsole } from '../muteConsole';
import {
  advanceTime,
  renderApp,
  runInAct,
  type RenderOptions,
} from '../renderApp';
import { isStandbyShown, queryPhoto } from './support/screenQueries';
import {
  dragBrightness,
  openSettings,
  pressButton,
  pressElement,
  pressSwitch,
  releaseBrightness,
  sendHubCommand,
} from './support/userActions';

async function renderDisplaySettings(options: RenderOptions = {}) {
  const rendered = await renderApp({ scenario: 'owned', ...options });
  await openSettings('Display');
  return rendered;
}

test('Keep screen on is shown but has no switch', async () => {
  await renderDisplaySettings();

  expect(screen.getByText('Keep screen on')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Keep screen on' })).toBeNull();
});

describe('the brightness slider', () => {
  test('dims the screen during the drag', async () => {
    const { device } = await renderDisplaySettings();

    await dragBrightness(30);

    expect(device.display.brightness).toBe(30);
  });

  test("stores a screen reader's change, which has no drag", async () => {
    const { device, restart } = await renderDisplaySettings();
    await runInAct(() =>
      fireEvent(screen.getByLabelText('Brightness'), 'valueChange', 75),
    );

    await restart();

    expect(device.display.brightness).toBe(75);
  });

  test('sets a level that survives a restart', async () => {
    const { device, restart } = await renderDisplaySettings();
    await releaseBrightness(30);

    await restart();

    expect(device.display.brightness).toBe(30);
  });
});

describe('on a full disk', () => {
  muteConsole('warn');

  test('the screen returns to the stored brightness', async () => {
    const { device } = await renderDisplaySettings();
    device.keyValueStorage.isWriteFailing = true;
    await dragBrightness(30);

    await releaseBrightness(30);

    expect(device.display.brightness).toBe(80);
  });

  test('a switch shows an error and keeps its state', async () => {
    const { device } = await renderDisplaySettings();
    device.keyValueStorage.isWriteFailing = true;

    await pressSwitch('Landscape photo');

    expect(screen.getByText('Couldn’t save. Try again.')).toBeOnTheScreen();
    expect(
      screen.getByRole('switch', { name: 'Landscape photo' }),
    ).toBeChecked();
  });
});

describe('Standby after', () => {
  test('set to 1 min starts standby a minute after Close', async () => {
    await renderDisplaySettings();
    await pressButton('Increase Standby after');
    await pressButton('Close');

    await advanceTime(MINUTE_MS);

    expect(isStandbyShown()).toBe(true);
  });

  test.each([
    [0, 'Decrease Standby after'],
    [240, 'Increase Standby after'],
  ])('at %i disables "%s"', async (standbyMinutes, name) => {
    await renderDisplaySettings({ values: { standbyMinutes } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test.each([
    ['Decrease Standby after', '5 min'],
    ['Increase Standby after', '10 min'],
  ])('at 7 min, "%s" gives %s', async (name, valueText) => {
    await renderDisplaySettings({ values: { standbyMinutes: 7 } });

    await pressButton(name);

    expect(screen.getByText(valueText)).toBeOnTheScreen();
  });
});

test('with Landscape photo off, the clock has no photo', async () => {
  const { device } = await renderDisplaySettings();

  await pressSwitch('Landscape photo');
  await sendHubCommand(device, '/api/sleep');

  expect(isStandbyShown()).toBe(true);
  expect(queryPhoto()).toBeNull();
});

test('with °F, the clock shows 18 °C as 64°', async () => {
  const { device } = await renderDisplaySettings();
  await sendHubCommand(device, '/api/weather', { tempC: 18, condition: 'fog' });

  await pressElement(screen.getByRole('radio', { name: '°F' }));
  await sendHubCommand(device, '/api/sleep');

  expect(screen.getByText('64°')).toBeOnTheScreen();
});

describe('the schedule', () => {
  test('once switched on, shows the clock at 22:30', async () => {
    await renderDisplaySettings({ now: new Date('2026-03-10T22:25') });
    await pressSwitch('Sleep every night');
    await pressButton('Close');

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText('22:30')).toBeOnTheScreen();
  });

  test.each([
    ['23:45', 'Increase From', '00:00'],
    ['00:00', 'Decrease From', '23:45'],
    ['22:37', 'Decrease From', '22:30'],
  ])('at %s, "%s" gives %s', async (scheduleStartTime, name, valueText) => {
    await renderDisplaySettings({
      values: { scheduleEnabled: true, scheduleStartTime },
    });

    await pressButton(name);

    expect(screen.getByText(valueText)).toBeOnTheScreen();
  });

  test('warns when both times are equal', async () => {
    await renderDisplaySettings({
      values: { scheduleEnabled: true, scheduleStartTime: '06:15' },
    });

    await pressButton('Increase From');

    expect(screen.getByText('Choose two different times')).toBeOnTheScreen();
  });
});
