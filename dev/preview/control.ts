export interface Toggle {
  kind: 'toggle';
  label: string;
  get(): boolean;
  set(isOn: boolean): void;
}

export interface Choice<Value extends string = string> {
  kind: 'choice';
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  get(): Value;
  set(value: Value): void;
}

export interface Action {
  kind: 'action';
  label: string;
  run(): void;
}

export type Control = Toggle | Choice | Action;

export function createToggle(
  label: string,
  get: Toggle['get'],
  set: Toggle['set'],
): Toggle {
  return { kind: 'toggle', label, get, set };
}

/** A toggle for the boolean field `key` of a fake. */
export function createFieldToggle<Key extends string>(
  label: string,
  fake: Record<NoInfer<Key>, boolean>,
  key: Key,
  onChange?: () => void,
): Toggle {
  return createToggle(
    label,
    () => fake[key],
    isOn => {
      fake[key] = isOn;
      onChange?.();
    },
  );
}

export function createChoice<Value extends string>(
  label: string,
  options: Record<Value, string>,
  get: () => NoInfer<Value>,
  set: (value: NoInfer<Value>) => void,
): Choice<Value> {
  return { kind: 'choice', label, options, get, set };
}

/** A choice for the field `key` of a fake. */
export function createFieldChoice<Key extends string, Value extends string>(
  label: string,
  fake: Record<NoInfer<Key>, NoInfer<Value>>,
  key: Key,
  options: Record<Value, string>,
): Choice<Value> {
  return createChoice(
    label,
    options,
    () => fake[key],
    value => {
      fake[key] = value;
    },
  );
}

export function createAction(label: string, run: Action['run']): Action {
  return { kind: 'action', label, run };
}
