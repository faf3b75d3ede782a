import { shallow } from 'zustand/vanilla/shallow';
import type { ReadableStore } from '../types/store';

/** Calls `onChange` whenever the selected value, compared shallowly, changes. */
export function watchState<State, Selected>(
  store: ReadableStore<State>,
  select: (state: State) => Selected,
  onChange: (selected: Selected) => void,
): void {
  let previous = select(store.getState());
  store.subscribe(() => {
    const selected = select(store.getState());
    if (!shallow(selected, previous)) {
      previous = selected;
      onChange(selected);
    }
  });
}
