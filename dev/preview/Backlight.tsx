import type { ReactElement } from 'react';
import type { FakeDisplay } from '../display.fake';
import { usePolledValue } from './usePolledValue';

/** From this level the preview is not dimmed, so default colors are exact. */
const UNDIMMED_LEVEL = 80;
/** Level 0 is still a lit screen. */
const MAX_OPACITY = 0.7;

/** Darkens the window as the applied brightness falls. */
export function Backlight({ display }: { display: FakeDisplay }): ReactElement {
  const level = usePolledValue(() => display.brightness ?? UNDIMMED_LEVEL);
  const opacity = MAX_OPACITY * Math.max(0, 1 - level / UNDIMMED_LEVEL);
  return <div className="backlight" style={{ opacity }} />;
}
