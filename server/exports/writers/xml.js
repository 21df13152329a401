import escapeEntities from 'xml-escape';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Matches each character that XML 1.0 cannot hold, even as a reference. */
export const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A carriage return is written as a reference, since a parser turns a literal one into a line feed. */
export const escapeXml = (text) => escapeEntities(text.replace(NON_XML_CHARACTERS, '')).replaceAll('\r', '&#13;');
