const [QUOTE, BACKSLASH, COMMA, OPENING_BRACKET, OPENING_BRACE] = Buffer.from('"\\,[{');

/**
 * Counts the values in the JSON `text` without parsing it; an empty array or object counts twice. Parsed, a value
 * of 3 characters can take 64 bytes, so a limit on the length alone does not bound memory.
 */
export function countJsonValues(text) {
  let valueCount = 1;
  let isInString = false;
  for (let index = 0; index < text.length; index += 1) {
    const code = text.charCodeAt(index);
    if (code === QUOTE) isInString = !isInString;
    else if (code === BACKSLASH) index += 1;
    else if (!isInString && (code === COMMA || code === OPENING_BRACKET || code === OPENING_BRACE)) valueCount += 1;
  }
  return valueCount;
}
