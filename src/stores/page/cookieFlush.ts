import { SECOND_MS } from '../../constants/limits';
import type { SiteData } from '../../types/services';
import type { DeadlineGroup } from '../../utils/createDeadlineGroup';
import { watchState } from '../../utils/watchState';
import type { ActivityStore } from '../activityStore';
import type { EnvironmentStore } from '../environmentStore';
import type { PageStore } from './pageStore';

/** Long enough for the response to a sign-in to arrive. */
const FLUSH_DELAY_MS = 2 * SECOND_MS;

interface Dependencies {
  siteData: SiteData;
  activity: ActivityStore;
  environment: EnvironmentStore;
  page: PageStore;
  deadlines: DeadlineGroup;
}

/** Android writes cookies about every 30 s, so a power cut can lose a sign-in. */
export function startCookieFlush({
  siteData,
  activity,
  environment,
  page,
  deadlines,
}: Dependencies): void {
  const nextFlush = deadlines.create(() => siteData.flushCookies());

  function scheduleFlush(): void {
    nextFlush.schedule(FLUSH_DELAY_MS);
  }

  activity.subscribe(scheduleFlush);
  watchState(
    page,
    ({ visibleView }) => [visibleView?.id, visibleView?.currentUrl],
    scheduleFlush,
  );
  watchState(
    environment,
    state => state.isForeground,
    isForeground => !isForeground && siteData.flushCookies(),
  );
}
