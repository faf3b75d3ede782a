/** Inserts a space after every fourth character, for reading a code aloud. */
export function groupCharacters(text: string): string {
  return text.replace(/(.{4})(?=.)/g, '$1 ');
}
