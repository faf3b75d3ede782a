import type { PanelState } from '../types/model';
import { getLoadState } from './page/pageState';
import type { PageStore } from './page/pageStore';
import type { StandbyStore } from './standbyStore';

export function getPanelState(stores: {
  page: PageStore;
  standby: StandbyStore;
}): PanelState {
  return stores.standby.getState().isAsleep
    ? 'standby'
    : getLoadState(stores.page.getState());
}
