import { formatTemperature } from './formatTemperature';

test.each([
  [18, 'celsius', '18°'],
  [18.4, 'celsius', '18°'],
  [18.5, 'celsius', '19°'],
  [-0.4, 'celsius', '0°'],
  [-0.6, 'celsius', '-1°'],
  [18, 'fahrenheit', '64°'],
  [-17.9, 'fahrenheit', '0°'],
  [-40, 'fahrenheit', '-40°'],
] as const)('%d °C in %s is %s', (tempC, unit, text) => {
  expect(formatTemperature(tempC, unit)).toBe(text);
});
