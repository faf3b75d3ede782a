import { groupCharacters } from './groupCharacters';

test.each([
  ['', ''],
  ['1234', '1234'],
  ['12345', '1234 5'],
  ['123456789012', '1234 5678 9012'],
])('%j is grouped as %j', (text, groupedText) => {
  expect(groupCharacters(text)).toBe(groupedText);
});
