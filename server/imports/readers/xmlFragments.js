// A DOM takes about 30 times the memory of its text, so the features of a file are parsed a few at a time.
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { sumBy } from '@zafral/domain/numbers.js';

import { createComplexityError } from './errors.js';

const FEATURE_TAG = '(?:Placemark|trk|rte|wpt)';
// Comments and CDATA sections are matched so that the tags inside them are skipped.
const TOKEN_PATTERN = new RegExp(
  String.raw`<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)|(<${FEATURE_TAG}(?:\s[^<>]*)?(?<!/)>)|(</${FEATURE_TAG}\s*>)`,
  'g',
);
const NAMESPACE_PATTERN = /xmlns:([\w.-]+)\s*=\s*(?:"[^"<]*"|'[^'<]*')/g;
// The content of a GPX point and an inline KML style, which are most of a file's elements and are never imported. A
// match stops at a comment, a CDATA section or the next such element, so the time stays linear.
const UNREAD_CONTENT = /(<(trkpt|rtept|Style)(?:\s[^<>]*)?(?<!\/)>)[^<]*(?:<(?!!|\/?\2\b)[^<]*){1,200}<\/\2>/g;
const BATCH_LENGTH = 50_000;
// A file at either limit takes up to half of the parser's timeout.
const MAX_TAG_COUNT = 1_250_000;
const MAX_COMMA_COUNT = 5_000_000;

const parseDocument = (text) =>
  new DOMParser({ locator: false, onError: onErrorStopParsing }).parseFromString(text, 'text/xml');

function countCharacter(text, character) {
  let count = 0;
  for (let index = text.indexOf(character); index !== -1; index = text.indexOf(character, index + 1)) count += 1;
  return count;
}

function checkComplexity(texts) {
  const countInTexts = (character) => sumBy(texts, (text) => countCharacter(text, character));
  if (countInTexts('<') > MAX_TAG_COUNT) throw createComplexityError('A KML or GPX file', MAX_TAG_COUNT, 'tags');
  if (countInTexts(',') > MAX_COMMA_COUNT)
    throw createComplexityError('A KML or GPX file', MAX_COMMA_COUNT, 'comma-separated values');
}

/**
 * Returns `{outline, iterateBatches}`. `outline` is the document with `<Placemark id="#<index>"/>` in place of each
 * feature. `iterateBatches(header)` yields documents that hold the XML `header` and the features, in order.
 */
export function splitDocument(text) {
  const fragments = [];
  let outlineText = '';
  let [start, end] = [-1, 0];
  for (const { 1: startTag, 2: endTag, index } of text.matchAll(TOKEN_PATTERN)) {
    if (startTag) start = index;
    if (!endTag || start < end) continue;
    outlineText += `${text.slice(end, start)}<Placemark id="#${fragments.length}"/>`;
    end = index + endTag.length;
    fragments.push(text.slice(start, end).replace(UNREAD_CONTENT, '$1</$2>'));
  }
  outlineText += text.slice(end);
  checkComplexity([outlineText, ...fragments]);
  const outline = parseDocument(outlineText);
  const tagName = outline.documentElement.tagName === 'gpx' ? 'gpx' : 'kml';
  const declarations = new Map(
    Array.from(outlineText.matchAll(NAMESPACE_PATTERN), ([match, prefix]) => [prefix, match]),
  );
  const rootStartTag = `<${tagName} ${[...declarations.values()].join(' ')}>`;

  function* iterateBatches(header = '') {
    let batchText = '';
    for (const [index, fragment] of fragments.entries()) {
      batchText += fragment;
      if (batchText.length < BATCH_LENGTH && index < fragments.length - 1) continue;
      yield parseDocument(`${rootStartTag}${header}${batchText}</${tagName}>`);
      batchText = '';
    }
  }
  return { outline, iterateBatches };
}
