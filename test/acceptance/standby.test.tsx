import { screen } from '@testing-library/react-native';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';
import { MINUTE_MS } from '../../src/constants/limits';
import { getBurnInOffset } from '../../src/utils/getBurnInOffset';
import {
  advanceTime,
  renderApp,
  runInAct,
  type RenderOptions,
} from '../renderApp';
import {
  isSettingsOpen,
  isStandbyShown,
  queryIcon,
} from './support/screenQueries';
import {
  holdCorner,
  pressButton,
  sendHubCommand,
  touchPage,
} from './support/userActions';

async function renderStandby(options: RenderOptions = {}) {
  const { device } = await renderApp({ scenario: 'owned', ...options });
  await sendHubCommand(device, '/api/sleep');
  return device;
}

function getPhoto() {
  return screen.getByTestId('photo', { includeHiddenElements: true });
}

test.each([
  [MINUTE_MS - 1, false],
  [MINUTE_MS, true],
])(
  'with standby after 1 min, %i ms after a touch the clock shows: %s',
  async (elapsedMs, isShown) => {
    await renderApp({ scenario: 'free', values: { standbyMinutes: 1 } });
    await advanceTime(30_000);

    await touchPage();
    await advanceTime(elapsedMs);

    expect(isStandbyShown()).toBe(isShown);
  },
);

describe('waking', () => {
  test('by a tap shows the page without a reload', async () => {
    const device = await renderStandby();

    await pressButton('Wake the panel');

    expect(isStandbyShown()).toBe(false);
    expect(device.pageViews.mountCount).toBe(1);
  });

  test.each([100, 2000])(
    'works by a press of %i ms in the corner',
    async durationMs => {
      await renderStandby();

      await holdCorner(durationMs);

      expect(isStandbyShown()).toBe(false);
    },
  );

  test('works by a swipe from the corner', async () => {
    await renderStandby();

    await holdCorner(100, 200);

    expect(isStandbyShown()).toBe(false);
  });

  test('by a tap in the corner does not reach the page', async () => {
    const device = await renderStandby();

    await holdCorner(100);

    expect(device.pageViews.getNewestView().lastForwardedTap).toBeNull();
  });

  test('by Back does not reach the page', async () => {
    const device = await renderStandby();

    await runInAct(device.backButton.press);

    expect(isStandbyShown()).toBe(false);
    expect(device.pageViews.getNewestView().goBackCount).toBe(0);
  });

  test('by holding the corner opens Settings', async () => {
    await renderStandby();

    await holdCorner(3000);

    expect(isSettingsOpen()).toBe(true);
  });
});

describe('the clock', () => {
  test.each([
    [29_999, '23:59', 'Tuesday, March 10'],
    [30_000, '00:00', 'Wednesday, March 11'],
  ])('%i ms after 23:59:30 shows %s on %s', async (elapsedMs, time, date) => {
    await renderStandby({ now: new Date('2026-03-10T23:59:30') });

    await advanceTime(elapsedMs);

    expect(screen.getByText(time)).toBeOnTheScreen();
    expect(screen.getByText(date)).toBeOnTheScreen();
  });

  test("follows the tablet's 12-hour setting", async () => {
    await renderStandby({
      now: new Date('2026-03-10T15:05'),
      setUpDevice: ({ deviceInfo }) => {
        deviceInfo.is24Hour = false;
      },
    });

    expect(screen.getByText('3:05')).toBeOnTheScreen();
    expect(screen.getByText('PM')).toBeOnTheScreen();
  });

  test("follows the tablet's locale", async () => {
    await renderStandby({
      setUpDevice: ({ deviceInfo }) => {
        deviceInfo.locale = 'de-DE';
      },
    });

    expect(screen.getByText('Dienstag, 10. März')).toBeOnTheScreen();
  });

  test('moves to the burn-in offset of each minute', async () => {
    await renderStandby();

    await advanceTime(MINUTE_MS);

    const { x, y } = getBurnInOffset(Date.now());
    const transforms = screen.root
      .findAllByType(View)
      .map(
        ({ props }: { props: ViewProps }) =>
          StyleSheet.flatten(props.style)?.transform,
      );
    expect(transforms).toContainEqual([{ translateX: x }, { translateY: y }]);
  });
});

describe('the photo', () => {
  test('is under a 60 % overlay', async () => {
    await renderStandby();

    const overlay = getPhoto().findAllByType(View).at(-1);

    expect(StyleSheet.flatten(overlay?.props.style)).toMatchObject({
      opacity: 0.6,
    });
  });

  test.each([
    ['23:58', false],
    ['23:59', true],
  ])('changes in the minute after %s: %s', async (time, hasChanged) => {
    await renderStandby({ now: new Date(`2026-03-10T${time}`) });
    const getSource = () => getPhoto().findByType(Image).props.source;
    const firstSource = getSource();

    await advanceTime(MINUTE_MS);

    expect(getSource() !== firstSource).toBe(hasChanged);
  });
});

describe('the weather', () => {
  test('is absent until the hub sends it', async () => {
    await renderStandby();

    expect(screen.queryByText(/°/)).toBeNull();
  });

  test('shows 18° and a rain icon over the photo', async () => {
    const device = await renderStandby();

    await sendHubCommand(device, '/api/weather', {
      tempC: 18,
      condition: 'rain',
    });

    expect(screen.getByText('18°')).toBeOnTheScreen();
    expect(queryIcon('weather-rainy')).toBeOnTheScreen();
    expect(getPhoto()).toBeOnTheScreen();
  });

  test.each([
    ['cloudy', '12:00', 'weather-cloudy'],
    ['snow', '12:00', 'weather-snowy'],
    ['storm', '12:00', 'weather-lightning'],
    ['fog', '23:00', 'weather-fog'],
    ['clear', '19:59', 'weather-sunny'],
    ['clear', '20:00', 'weather-night'],
    ['clear', '05:59', 'weather-night'],
    ['clear', '06:00', 'weather-sunny'],
  ])('%s at %s has the icon %s', async (condition, time, iconName) => {
    const device = await renderStandby({ now: new Date(`2026-03-10T${time}`) });

    await sendHubCommand(device, '/api/weather', { tempC: 18, condition });

    expect(queryIcon(iconName)).toBeOnTheScreen();
  });
});
