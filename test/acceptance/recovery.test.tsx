import { screen } from '@testing-library/react-native';
import { PAGE_VIEW_TEST_ID } from '../../dev/pageViewComponent.fake';
import { muteConsole } from '../muteConsole';
import { TEST_PAGE_URL } from '../prepareDevice';
import { advanceTime, renderApp } from '../renderApp';
import { getMountedUrls, isStandbyShown } from './support/screenQueries';
import { sendHubCommand } from './support/userActions';

// React logs each error that a boundary catches.
muteConsole('warn', 'error');

describe('after a render error in standby', () => {
  function ThrowingCamera(): never {
    throw new Error('The camera component failed to render');
  }

  async function causeRenderError() {
    const { device } = await renderApp({
      scenario: 'owned',
      values: { cameraWakeUser: true },
      services: { PresenceCamera: ThrowingCamera },
      setUpDevice: ({ camera }) => {
        camera.hasPermission = true;
      },
    });
    await sendHubCommand(device, '/api/sleep');
    await advanceTime(5000);
    return device;
  }

  test.each([
    [4999, true],
    [5000, false],
  ])('at %i ms the recovery screen shows: %s', async (elapsedMs, isShown) => {
    await causeRenderError();

    await advanceTime(elapsedMs);

    expect(screen.queryByText('Something went wrong') !== null).toBe(isShown);
  });

  test('the page returns, in one web view', async () => {
    const device = await causeRenderError();

    await advanceTime(5000);

    expect(screen.getByTestId(PAGE_VIEW_TEST_ID)).toBeVisible();
    expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  });

  test('the screen that failed is not mounted again', async () => {
    await causeRenderError();

    await advanceTime(5000);

    expect(isStandbyShown()).toBe(false);
  });
});

describe('while storage is unreadable', () => {
  async function renderUnreadable() {
    const { device } = await renderApp({
      scenario: 'owned',
      setUpDevice: ({ keyValueStorage }) => {
        keyValueStorage.isReadFailing = true;
      },
    });
    return device;
  }

  test('a message shows instead of Setup', async () => {
    await renderUnreadable();

    expect(screen.getByRole('heading')).toHaveTextContent(
      'Can’t read your settings',
    );
  });

  test('the saved page opens once a read succeeds', async () => {
    const device = await renderUnreadable();
    device.keyValueStorage.isReadFailing = false;

    await advanceTime(5000);

    expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
  });
});

test('a damaged setting does not keep the page from opening', async () => {
  const { device } = await renderApp({
    scenario: 'owned',
    setUpDevice: ({ keyValueStorage }) => {
      keyValueStorage.entries.brightness = '{"level';
    },
  });

  expect(getMountedUrls(device)).toEqual([TEST_PAGE_URL]);
});
