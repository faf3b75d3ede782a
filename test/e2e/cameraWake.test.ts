import type { Page } from 'playwright-core';
import type { CameraScene } from '../../dev/cameraFrames';
import {
  expectHidden,
  expectVisible,
  getStandbyTime,
  waitForPage,
} from './support/appActions';
import { setUpPreviewBrowser } from './support/previewBrowser';

const CAMERA_OPEN_DELAY_MS = 5000;
const DETECTOR_WARM_UP_MS = 5000;

const { openPreview } = setUpPreviewBrowser();

function setScene(page: Page, scene: CameraScene): Promise<void> {
  return page.evaluate(
    value => window.preview.controls.cameraScene.set(value),
    scene,
  );
}

async function sleepWithCamera(scene: CameraScene): Promise<Page> {
  const page = await openPreview('owned');
  await waitForPage(page);
  await setScene(page, scene);
  await page.evaluate(() => window.preview.stores.cameraWake.setEnabled(true));
  await page.evaluate(() => window.preview.stores.standby.sleep());
  await page.clock.runFor(CAMERA_OPEN_DELAY_MS);
  await page.waitForFunction(
    () => window.preview.device.presenceCamera.getSessionCount() === 1,
  );
  await page.clock.runFor(DETECTOR_WARM_UP_MS);
  await expectVisible(getStandbyTime(page));
  return page;
}

test('a person who enters wakes the panel', async () => {
  const page = await sleepWithCamera('emptyRoom');

  await setScene(page, 'person');

  await expectHidden(getStandbyTime(page));
});

test('switching the light on wakes the panel', async () => {
  const page = await sleepWithCamera('lightOff');

  await setScene(page, 'lightOn');

  await expectHidden(getStandbyTime(page));
});

test('switching the light off does not wake the panel', async () => {
  const page = await sleepWithCamera('emptyRoom');

  await setScene(page, 'lightOff');
  await page.clock.runFor(5000);

  expect(await getStandbyTime(page).isVisible()).toBe(true);
});
