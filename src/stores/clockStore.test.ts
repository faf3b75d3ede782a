import { advanceTime, startStores } from '../../test/startStores';
import { pauseActivity } from '../../test/stores/pauseActivity';

const now = new Date('2026-03-10T12:00:20');

test.each([
  [39_999, '2026-03-10T12:00'],
  [40_000, '2026-03-10T12:01'],
  [100_000, '2026-03-10T12:02'],
])('%i ms after 12:00:20 the minute is %s', async (elapsedMs, time) => {
  const { clock } = (await startStores({ now })).stores;

  await advanceTime(elapsedMs);

  expect(clock.getState().minuteStartMs).toBe(Date.parse(time));
});

test('a clock that is set back is noticed within a minute', async () => {
  const { clock } = (await startStores({ now })).stores;

  jest.setSystemTime(new Date('2026-03-10T08:00:00'));
  await advanceTime(60_000);

  expect(clock.getState().minuteStartMs).toBe(Date.parse('2026-03-10T08:01'));
});

test('the time is current as soon as the activity resumes', async () => {
  const { stores, device } = await startStores({ now });

  pauseActivity(device, 600_000);

  expect(stores.clock.getState().minuteStartMs).toBe(
    Date.parse('2026-03-10T12:10'),
  );
});

test('a time format changed in Android settings applies on return', async () => {
  const { stores, device } = await startStores({ now });
  device.deviceInfo.is24Hour = false;

  pauseActivity(device, 1000);

  expect(stores.clock.getState().is24Hour).toBe(false);
});
