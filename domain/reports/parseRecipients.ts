import { z } from 'zod';

export interface ParsedRecipients {
  addresses: string[];
  /** The words that are neither an address nor the display name of one, as they were typed. */
  invalidEntries: string[];
}

/** RFC 5321. */
const MAX_ADDRESS_LENGTH = 254;
/** The HTML rule allows every character of RFC 5322, but also a host without a top-level domain. */
const addressSchema = z.email({ pattern: z.regexes.html5Email }).regex(/\.[a-z][a-z\d-]+$/i);
const MISPLACED_DOT = /^\.|\.[.@]/;

/** `<address>`, `"quoted name"`, a separator or a word. */
const TOKEN = /<[^<>]*>|"[^"]*"|[,;\r\n]|[^\s,;<>"]+/g;
/** Soft hyphens, zero-width characters and direction marks, which come along from Contacts. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROUNDING_PUNCTUATION = /^[\s<"'‘“([]*(mailto:)?|[\s>"'’”)\].]+$/gi;

function readAddress(token: string): string | null {
  if (token.length > MAX_ADDRESS_LENGTH) return null;
  const address = token.replace(SURROUNDING_PUNCTUATION, '');
  return addressSchema.safeParse(address).success && !MISPLACED_DOT.test(address) ? address : null;
}

/** Outlook copies a contact as `Smith, John <john@example.org>`, with no quotes around the name. */
function isSurname(tokens: string[]): boolean {
  const lastToken = tokens.at(-1) ?? '';
  return /^\p{Lu}[^.]*$/u.test(lastToken);
}

/** Returns the tokens that are meant as addresses, without the names in front of `<address>`. */
function listEntries(text: string): string[] {
  const entries: string[][] = [];
  let nameTokens: string[] = [];

  function endEntry(): void {
    entries.push(nameTokens);
    nameTokens = [];
  }

  for (const token of text.replace(INVISIBLE_CHARACTERS, '').match(TOKEN) ?? []) {
    if (token.startsWith('<')) {
      nameTokens = [token];
      endEntry();
    } else if (',;\r\n'.includes(token)) {
      if (token !== ',' || !isSurname(nameTokens)) endEntry();
    } else {
      nameTokens.push(token);
      if (token.includes('@')) endEntry();
    }
  }
  endEntry();
  return entries.flat();
}

/** Keeps the first spelling of entries that differ only in case. */
export function removeDuplicates(entries: string[]): string[] {
  const entriesByKey = new Map<string, string>();
  for (const entry of entries) {
    if (!entriesByKey.has(entry.toLowerCase())) entriesByKey.set(entry.toLowerCase(), entry);
  }
  return [...entriesByKey.values()];
}

/** Splits typed or pasted text on commas, semicolons, spaces and line breaks. */
export function parseRecipients(text: string): ParsedRecipients {
  const addresses: string[] = [];
  const invalidEntries: string[] = [];
  for (const entry of listEntries(text)) {
    const address = readAddress(entry);
    if (address) addresses.push(address);
    else invalidEntries.push(entry);
  }
  return { addresses: removeDuplicates(addresses), invalidEntries };
}
