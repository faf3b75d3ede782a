import type { Stores } from '../../src/stores/createStores';
import { advanceTime } from '../startStores';

/** Types `digits` into the open PIN prompt and confirms. No time passes. */
export async function submitDigits(
  { pinPrompt }: Stores,
  digits: string,
): Promise<void> {
  [...digits].forEach(digit => pinPrompt.appendDigit(digit));
  pinPrompt.submit();
  await advanceTime(0);
}
