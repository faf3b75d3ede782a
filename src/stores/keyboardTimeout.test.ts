import { advanceTime, startStores } from '../../test/startStores';
import { MINUTE_MS } from '../constants/limits';

test.each([
  [15 * MINUTE_MS - 1, true],
  [15 * MINUTE_MS, false],
])(
  '%i ms after the last input the keyboard is open: %s',
  async (idleMs, expected) => {
    const { stores, device } = await startStores({ scenario: 'free' });
    device.keyboard.open();
    await advanceTime(10 * MINUTE_MS);
    stores.activity.recordInteraction();

    await advanceTime(idleMs);

    expect(device.keyboard.isOpen()).toBe(expected);
  },
);
