import { isAscii } from 'node:buffer';

import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTE_COUNT = 1024;
const UNICODE_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE'];
// What chardet gives to an encoding that nothing speaks for or against.
const NEUTRAL_CONFIDENCE = 10;

/** A short file fits many single-byte encodings equally well; in Spanish and English, that one is Windows-1252. */
export function detectEncoding(bytes) {
  // The sample starts at the first byte that tells encodings apart, on the boundary of a UTF-16 code unit.
  const start = isAscii(bytes) ? 0 : bytes.findIndex((byte) => byte > 127) & ~1;
  const matches = chardet.analyse(bytes.subarray(start, start + SAMPLE_BYTE_COUNT));
  const match = matches.find(
    ({ name, confidence }) => UNICODE_ENCODINGS.includes(name) && confidence > NEUTRAL_CONFIDENCE,
  );
  return match?.name ?? 'windows-1252';
}

export function decodeText(bytes) {
  const encoding = detectEncoding(bytes);
  // iconv-lite takes four times the memory for UTF-8, and Node 20 decodes Windows-1252 as Latin-1.
  return encoding === 'UTF-8' ? new TextDecoder().decode(bytes) : iconv.decode(bytes, encoding);
}
