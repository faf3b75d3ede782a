import { createStore } from 'zustand/vanilla';
import { watchState } from './watchState';

function watchLevel() {
  const store = createStore(() => ({ level: 1, name: 'hall' }));
  const onChange = jest.fn();
  watchState(store, state => [state.level], onChange);
  return { store, onChange };
}

test('a change of the selected value is reported once', () => {
  const { store, onChange } = watchLevel();

  store.setState({ level: 2 });

  expect(onChange.mock.calls).toEqual([[[2]]]);
});

test('a change of another field is not reported', () => {
  const { store, onChange } = watchLevel();

  store.setState({ name: 'kitchen' });

  expect(onChange).not.toHaveBeenCalled();
});

test('a listener that updates the store is not called again', () => {
  const { store, onChange } = watchLevel();
  onChange.mockImplementation(() => store.setState({ name: 'kitchen' }));

  store.setState({ level: 2 });

  expect(onChange).toHaveBeenCalledTimes(1);
});
