import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/createFakeDevice';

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

/** Also finds Settings under a sheet. */
export function querySettings(): ReturnType<typeof screen.queryByText> {
  return screen.queryByText('Settings', { includeHiddenElements: true });
}

/** A section in the two-column layout's list. Its text includes the summary. */
export function getTab(name: string) {
  return screen.getByRole('tab', { name });
}

export function queryPhoto() {
  return screen.queryByTestId('photo', { includeHiddenElements: true });
}
