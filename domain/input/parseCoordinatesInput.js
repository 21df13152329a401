const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
// In order of preference: the pin of a place, a query or geo: URI, the centre of the view.
const LINK_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(
    `(?:[?&](?:q|ll|query|destination|coordinate)=(?:loc:)?|/search/)${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
    'i',
  ),
  new RegExp(`(?:geo:|@)${DECIMAL},${DECIMAL}`, 'i'),
];
// O is the Spanish "oeste". Y and X replace the words for latitude and longitude, which name an axis but no sign.
const MARKERS = {
  N: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  Y: { axis: 'lat', sign: null },
  E: { axis: 'lng', sign: 1 },
  W: { axis: 'lng', sign: -1 },
  O: { axis: 'lng', sign: -1 },
  X: { axis: 'lng', sign: null },
};
const TOKEN_PATTERN = /[-+]?\d+(?:\.\d+)?|[A-Z]+|[^\s,;:=()[\]°º˚'"′″’”´/]/g;

const isMarker = (token) => Object.hasOwn(MARKERS, token);

/** A comma between digits is decimal, unless the text has decimal points or that comma separates the two values. */
function normalizeDecimalCommas(text) {
  if (/\d\.\d/.test(text)) return text;
  return text.replace(/(\d),(\d+)(,?)/g, '$1.$2$3 ');
}

function splitTokens(text) {
  const normalizedText = text
    .toUpperCase()
    .replace(/[-−–—]\s*/g, '-')
    .replace(/\bLAT(?:ITUDE?)?\b\.?/g, ' Y ')
    .replace(/\b(?:LNG|LONG?|LONGITUDE?)\b\.?/g, ' X ')
    .replace(/\b(?:NORTH|NORTE|SOUTH|SUR|EAST|ESTE|WEST|OESTE)\b/g, (word) => word[0]);
  const tokens = normalizeDecimalCommas(normalizedText).match(TOKEN_PATTERN) ?? [];
  const hasHemispheres = tokens.some((token) => isMarker(token) && MARKERS[token].sign);
  return hasHemispheres ? tokens.filter((token) => token !== 'X' && token !== 'Y') : tokens;
}

/** Returns the index of the first token of the second angle. Markers precede both angles or follow both. */
function findSecondAngleIndex(tokens) {
  const markerIndexes = tokens.flatMap((token, index) => (isMarker(token) ? [index] : []));
  if (markerIndexes.length !== 2) return tokens.length / 2;
  return markerIndexes[0] === 0 ? markerIndexes[1] : markerIndexes[0] + 1;
}

/** Parses degrees, optional minutes and seconds, and an optional marker. Returns `{degrees, axis}` or null. */
function parseAngle(tokens) {
  const marker = MARKERS[tokens.find(isMarker)];
  const parts = tokens.filter((token) => !isMarker(token));
  const isWellFormed = parts.every(
    (part, index) =>
      Number.isFinite(Number(part)) &&
      (index === parts.length - 1 || !part.includes('.')) &&
      (index === 0 || (/^\d/.test(part) && Number(part) < 60)),
  );
  if (parts.length === 0 || parts.length > 3 || !isWellFormed) return null;
  const isNegative = parts[0].startsWith('-');
  if (isNegative && marker?.sign === 1) return null;
  const magnitude = parts.reduce((sum, part, index) => sum + Math.abs(Number(part)) / 60 ** index, 0);
  return { degrees: isNegative || marker?.sign === -1 ? -magnitude : magnitude, axis: marker?.axis };
}

function parseAnglePair(text) {
  const tokens = splitTokens(text);
  const splitIndex = findSecondAngleIndex(tokens);
  if (!Number.isInteger(splitIndex)) return null;
  const [first, second] = [tokens.slice(0, splitIndex), tokens.slice(splitIndex)].map(parseAngle);
  if (!first || !second || (first.axis && first.axis === second.axis)) return null;
  return first.axis === 'lng' ? [first.degrees, second.degrees] : [second.degrees, first.degrees];
}

/**
 * Parses one typed or pasted position: decimal degrees with points or commas, degrees with minutes and seconds,
 * hemisphere letters in English or Spanish, or a map link. Latitude is first unless the text marks the axes.
 *
 * @returns {{position: number[]} | {error: string}} `position` is [lng, lat]; `error` is coordinates_unreadable,
 *   latitude_out_of_range or longitude_out_of_range.
 */
export function parseCoordinatesInput(text) {
  const linkMatch = LINK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const position = linkMatch ? [Number(linkMatch[2]), Number(linkMatch[1])] : parseAnglePair(text);
  if (!position) return { error: 'coordinates_unreadable' };
  if (Math.abs(position[1]) > 90) return { error: 'latitude_out_of_range' };
  if (Math.abs(position[0]) > 180) return { error: 'longitude_out_of_range' };
  return { position };
}

/** Parses a position per non-blank line. Returns `{positions}`, or `{error, lineNumber}` for the first invalid line. */
export function parseCoordinateLines(text) {
  const positions = [];
  for (const [index, line] of text.split('\n').entries()) {
    if (line.trim() === '') continue;
    const { position, error } = parseCoordinatesInput(line);
    if (error) return { error, lineNumber: index + 1 };
    positions.push(position);
  }
  return positions.length > 0 ? { positions } : { error: 'coordinates_unreadable', lineNumber: 1 };
}

/** Formats [lng, lat] as "latitude, longitude" to six decimals (0.1 m), the form that map apps accept. */
export function formatCoordinates([lng, lat]) {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
