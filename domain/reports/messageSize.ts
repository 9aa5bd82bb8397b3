/** RFC 2045: base64 turns each 57 bytes into a line of 76 characters and a CRLF. */
const BASE64_LINE_INPUT_BYTES = 57;
const BASE64_LINE_OUTPUT_BYTES = 78;
/** Quoted-printable at its worst: three characters a byte, plus soft line breaks. */
const MAX_TEXT_EXPANSION = 3.2;
const MESSAGE_HEADER_BYTES = 8000;
const PART_HEADER_BYTES = 500;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns an upper bound of the size at which a mail server receives the message. */
export function estimateMessageBytes(body: string, attachmentByteCounts: number[]): number {
  let byteCount = MESSAGE_HEADER_BYTES + Math.ceil(countUtf8Bytes(body) * MAX_TEXT_EXPANSION);
  for (const attachmentByteCount of attachmentByteCounts) {
    const lineCount = Math.ceil(attachmentByteCount / BASE64_LINE_INPUT_BYTES);
    byteCount += PART_HEADER_BYTES + lineCount * BASE64_LINE_OUTPUT_BYTES;
  }
  return byteCount;
}
