import { apiPortSchema, portableSettingsSchemas } from './settingsSchemas';

const schemas = { ...portableSettingsSchemas, apiPort: apiPortSchema };

describe.each([
  ['brightness', 0, 100],
  ['standbyMinutes', 0, 240],
  ['idleReturnMinutes', 0, 240],
  ['refreshMinutes', 0, 1440],
  ['apiPort', 1024, 65535],
] as const)('%s', (field, min, max) => {
  test.each([min, max])('accepts %d', value => {
    expect(schemas[field].safeParse(value).success).toBe(true);
  });

  test.each([min - 1, max + 1, min + 0.5])('rejects %d', value => {
    expect(schemas[field].safeParse(value).success).toBe(false);
  });
});

test.each([
  ['00:00', true],
  ['23:59', true],
  ['24:00', false],
  ['12:60', false],
  ['6:30', false],
  ['06:30:00', false],
])('the schedule time %s is valid: %s', (time, isValid) => {
  expect(schemas.scheduleStartTime.safeParse(time).success).toBe(isValid);
});
