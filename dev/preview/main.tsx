import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { strings } from '../../src/constants/strings';
import { createStores } from '../../src/stores/createStores';
import type { FakeDevice } from '../createFakeDevice';
import { SAMPLE_PATH } from '../previewProtocol';
import { SCENARIO_NAMES, seedScenario, type ScenarioName } from '../scenarios';
import { Backlight } from './Backlight';
import { ControlDrawer } from './ControlDrawer';
import { createBrowserDevice } from './createBrowserDevice';
import { createControls } from './createControls';
import { clearSampleData, signInToSample } from './sampleSiteData';
import { restoreState, startSavingState } from './savedState';
import { SystemDialog } from './SystemDialog';

function parseScenarioName(text: string): ScenarioName {
  const name = SCENARIO_NAMES.find(candidate => candidate === text);
  if (!name) {
    throw new Error(`?scenario must be one of: ${SCENARIO_NAMES.join(', ')}`);
  }
  return name;
}

async function applyScenario(
  device: FakeDevice,
  name: ScenarioName,
): Promise<void> {
  clearSampleData();
  if (name !== 'fresh') {
    signInToSample();
  }
  await seedScenario(device, name, {
    pageUrl: location.origin + SAMPLE_PATH,
    apiPort: Number(document.documentElement.dataset.apiPort),
  });
}

/** After a touch, a browser also sends a click, to whatever the touch has opened. */
function suppressHotspotClick(event: TouchEvent): void {
  if (
    event.target instanceof Element &&
    event.target.ariaLabel === strings.panel.hotspot
  ) {
    event.preventDefault();
  }
}

async function launchPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const browserDevice = createBrowserDevice();
  const { device, services } = browserDevice;
  const controls = createControls(browserDevice);

  const scenario = parameters.get('scenario');
  if (scenario === null) {
    restoreState(browserDevice, controls);
  } else {
    await applyScenario(device, parseScenarioName(scenario));
  }
  startSavingState(browserDevice, controls);

  document.addEventListener('touchend', suppressHotspotClick);

  const stores = createStores(services);
  window.preview = { controls, device, stores };

  createRoot(document.getElementById('app')!).render(
    <App services={services} stores={stores} />,
  );
  createRoot(document.getElementById('device')!).render(
    <>
      <Backlight display={device.display} />
      <SystemDialog device={device} />
      {parameters.get('controls') !== 'off' && (
        <ControlDrawer device={device} controls={controls} />
      )}
    </>,
  );
}

launchPreview().catch((error: Error) => {
  console.error(error);
  document.getElementById('device')!.textContent = error.message;
  document.getElementById('app')!.remove();
});
