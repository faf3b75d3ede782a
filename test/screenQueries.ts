import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../dev/createFakeDevice';

export function isSettingsOpen(): boolean {
  return screen.queryByText('Settings') !== null;
}

export function isStandbyShown(): boolean {
  return screen.queryByRole('button', { name: 'Wake the panel' }) !== null;
}

/** Icons are hidden from screen readers, so they have no role or text. */
export function queryIcon(name: string) {
  return screen.queryByTestId(`icon-${name}`, { includeHiddenElements: true });
}

/** The addresses of the mounted web views, oldest first. */
export function getMountedUrls(device: FakeDevice): string[] {
  return device.pageViews.getMountedViews().map(view => view.url);
}
