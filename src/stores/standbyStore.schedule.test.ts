import { advanceTime, startStores } from '../../test/startStores';
import { pauseActivity } from '../../test/stores/pauseActivity';
import { isAsleep } from '../../test/stores/storeQueries';
import { HOUR_MS, MINUTE_MS } from '../constants/limits';
import type { Settings } from '../types/model';
import type { Stores } from './createStores';

/** The default schedule is 22:30 to 06:30. */
function startAt(time: string, values: Partial<Settings> = {}) {
  return startStores({
    scenario: 'free',
    now: new Date(time),
    values: { scheduleEnabled: true, ...values },
  });
}

/** Returns a list that receives each sleep and wake, with its local time. */
function recordTransitions({ standby }: Stores): string[] {
  const transitions: string[] = [];
  standby.subscribe((state, previous) => {
    if (state.isAsleep !== previous.isAsleep) {
      const time = new Date().toTimeString().slice(0, 8);
      transitions.push(`${state.isAsleep ? 'sleep' : 'wake'} ${time}`);
    }
  });
  return transitions;
}

test.each([
  ['an ordinary night', '03-10', '22:30', '06:30', '22:30', '06:30'],
  ['a night from midnight', '03-10', '00:00', '06:30', '00:00', '06:30'],
  ['the short night', '03-28', '22:30', '06:30', '22:30', '06:30'],
  ['a start in the skipped hour', '03-28', '02:30', '06:30', '03:00', '06:30'],
  ['an end in the skipped hour', '03-28', '22:30', '02:30', '22:30', '03:00'],
  ['the long night', '10-24', '22:30', '06:30', '22:30', '06:30'],
  ['a start in the repeated hour', '10-24', '02:30', '06:30', '02:30', '06:30'],
  ['an end in the repeated hour', '10-24', '22:30', '02:30', '22:30', '02:30'],
])(
  '%s has one sleep and one wake',
  async (_, date, scheduleStartTime, scheduleEndTime, sleepTime, wakeTime) => {
    const { stores } = await startAt(`2026-${date}T22:00`, {
      scheduleStartTime,
      scheduleEndTime,
    });
    const transitions = recordTransitions(stores);

    await advanceTime(10 * HOUR_MS);

    expect(transitions).toEqual([
      `sleep ${sleepTime}:00`,
      `wake ${wakeTime}:00`,
    ]);
  },
);

test('a schedule that is switched off does not sleep the panel', async () => {
  const { stores } = await startAt('2026-03-10T22:00', {
    scheduleEnabled: false,
  });

  await advanceTime(HOUR_MS);

  expect(isAsleep(stores)).toBe(false);
});

test('the start waits until the panel is untouched for 1 minute', async () => {
  const { stores } = await startAt('2026-03-10T22:00');
  const transitions = recordTransitions(stores);
  await advanceTime(29.5 * MINUTE_MS);

  stores.activity.recordInteraction();
  await advanceTime(5 * MINUTE_MS);

  expect(transitions).toEqual(['sleep 22:30:30']);
});

test('the start does not close Settings', async () => {
  const { stores } = await startAt('2026-03-10T22:28');
  await stores.screen.openSettings();

  await advanceTime(4 * MINUTE_MS);

  expect(stores.screen.getState().isSettingsOpen).toBe(true);
});

test('after the end, the ordinary idle timeout applies', async () => {
  const { stores } = await startAt('2026-03-10T06:00', { standbyMinutes: 10 });
  await advanceTime(5 * MINUTE_MS);
  const transitions = recordTransitions(stores);

  await advanceTime(HOUR_MS);

  expect(transitions).toEqual(['wake 06:30:00', 'sleep 06:40:00']);
});

describe.each([
  [MINUTE_MS - 1, false],
  [MINUTE_MS, true],
])('in scheduled hours, %i ms after', (elapsedMs, expected) => {
  test(`a wake the panel is asleep: ${expected}`, async () => {
    const { stores } = await startAt('2026-03-10T23:00', {
      standbyMinutes: 30,
    });
    await advanceTime(10.5 * MINUTE_MS);

    stores.standby.wake();
    await advanceTime(elapsedMs);

    expect(isAsleep(stores)).toBe(expected);
  });

  test(`a restart the panel is asleep: ${expected}`, async () => {
    const { restart } = await startAt('2026-03-10T22:00');

    const stores = await restart(4 * HOUR_MS);
    await advanceTime(elapsedMs);

    expect(isAsleep(stores)).toBe(expected);
  });
});

describe.each([
  ['into', '2026-03-10T12:00', 11 * HOUR_MS, true],
  ['out of', '2026-03-10T23:00', 9 * HOUR_MS, false],
])('moving %s scheduled hours', (_, startTime, offsetMs, expected) => {
  test(`by a clock change sets asleep to ${expected} within a minute`, async () => {
    const { stores } = await startAt(startTime);
    await advanceTime(5 * MINUTE_MS);

    jest.setSystemTime(Date.now() + offsetMs);
    await advanceTime(MINUTE_MS);

    expect(isAsleep(stores)).toBe(expected);
  });

  test(`during a pause sets asleep to ${expected} on resume`, async () => {
    const { stores, device } = await startAt(startTime);
    await advanceTime(5 * MINUTE_MS);

    pauseActivity(device, offsetMs);

    expect(isAsleep(stores)).toBe(expected);
  });
});

test('switching the schedule off in scheduled hours wakes the panel', async () => {
  const { stores } = await startAt('2026-03-10T23:00');
  await advanceTime(5 * MINUTE_MS);

  await stores.storage.save({ scheduleEnabled: false });

  expect(isAsleep(stores)).toBe(false);
});
