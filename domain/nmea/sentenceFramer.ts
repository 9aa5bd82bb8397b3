import { computeChecksum } from './checksum';

export interface SentenceFramer {
  /** Returns the text between `$` and `*` of each valid sentence that `bytes` completes. */
  extractSentences(bytes: Uint8Array): string[];
}

/** The standard allows 82 characters, but real receivers exceed 200. */
const MAX_SENTENCE_LENGTH = 512;
const START_BYTE = 0x24;
const FIRST_PRINTABLE_BYTE = 0x20;
const LAST_PRINTABLE_BYTE = 0x7e;
/** `*` and two hexadecimal digits. */
const SUFFIX_LENGTH = 3;
const CHECKSUM_DELIMITER_BYTE = 0x2a;
const SENTENCE = /^([A-Z0-9]{4,}(?:,[^*]*)?)\*([0-9A-Fa-f]{2})$/;

function extractVerifiedBody(text: string): string | null {
  const match = SENTENCE.exec(text);
  return match && computeChecksum(match[1]) === parseInt(match[2], 16) ? match[1] : null;
}

/**
 * Finds sentences in a stream that also carries binary frames and truncated sentences. A sentence
 * ends at its checksum, so a line ending that arrives in the next fragment does not delay it.
 */
export function createSentenceFramer(): SentenceFramer {
  /** The bytes after the latest `$`, or null between sentences. */
  let pendingBytes: number[] | null = null;

  function addByte(byte: number): string | null {
    if (byte === START_BYTE) {
      pendingBytes = [];
      return null;
    }
    const isPrintable = byte >= FIRST_PRINTABLE_BYTE && byte <= LAST_PRINTABLE_BYTE;
    if (!pendingBytes || !isPrintable || pendingBytes.length === MAX_SENTENCE_LENGTH) {
      pendingBytes = null;
      return null;
    }
    const length = pendingBytes.push(byte);
    if (length < SUFFIX_LENGTH) return null;
    if (pendingBytes[length - SUFFIX_LENGTH] !== CHECKSUM_DELIMITER_BYTE) return null;

    const text = String.fromCharCode(...pendingBytes);
    pendingBytes = null;
    return extractVerifiedBody(text);
  }

  return {
    extractSentences(bytes) {
      const bodies: string[] = [];
      for (let index = 0; index < bytes.length; index++) {
        const body = addByte(bytes[index]);
        if (body !== null) bodies.push(body);
      }
      return bodies;
    },
  };
}
