/** The zero of the Arabic, Persian, Devanagari, Bengali, Thai, Tibetan, Burmese and wide digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040, 0xff10];
const LATIN_SEPARATORS: Partial<Record<string, string>> = { '\u066b': '.', '\u066c': ',' };

function convertCharacter(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  if (zeroCodePoint !== undefined) return String(codePoint - zeroCodePoint);
  return LATIN_SEPARATORS[character] ?? character;
}

/** In some locales a phone's keypad types other digits, and iOS ignores `numberingSystem`. */
export function convertToLatinDigits(text: string): string {
  return text.replace(/[^ -~]/g, convertCharacter);
}
