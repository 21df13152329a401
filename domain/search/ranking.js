import { indexById } from '../collections.js';
import { compareNames, compareValues, normalizeSearchText } from '../text.js';

/** The searchable record types, in the order that breaks a tie. */
export const SEARCH_TYPES = ['field', 'plot', 'crew', 'machine', 'task', 'delivery'];
export const MAX_RESULT_COUNT = 100;

// The cost of one query word, by where it matches. The lowest total ranks first.
const COSTS = { nameWord: 1, namePrefix: 2, nameInfix: 3, detailWord: 4, detailPrefix: 5 };

// Letters and digits are separate words, so 'T-12', 't 12' and 't12' are equal.
const splitWords = (text) => normalizeSearchText(text).match(/\p{L}+|\d+/gu) ?? [];

/** Returns the normalised words of `text`, each between spaces. */
export const toSearchKey = (text) => ` ${splitWords(text).join(' ')} `;

/** Returns null when `text` has no letter or digit. `typeName` and `farmId`, where given, narrow the search. */
export function parseQuery(text, { typeName = null, farmId = null } = {}) {
  const words = splitWords(text).map((word) => ({
    infix: word,
    prefix: ` ${word}`,
    // A number also equals its zero-padded form: ticket 451 is printed '000451'.
    wholePattern: new RegExp(` 0*${word} `),
  }));
  return words.length > 0 ? { key: toSearchKey(text), words, typeName, farmId } : null;
}

function computeWordCost({ nameKey, detailKeys }, { infix, prefix, wholePattern }) {
  if (nameKey.includes(infix)) {
    if (wholePattern.test(nameKey)) return COSTS.nameWord;
    return nameKey.includes(prefix) ? COSTS.namePrefix : COSTS.nameInfix;
  }
  let cost = Infinity;
  for (const key of detailKeys) {
    if (!key.includes(infix)) continue;
    if (wholePattern.test(key)) return COSTS.detailWord;
    if (key.includes(prefix)) cost = COSTS.detailPrefix;
  }
  return cost;
}

/** Returns 0 for an exact name, and Infinity unless every word matches. */
function computeCost(entry, { key, words, typeName, farmId }) {
  if ((typeName && entry.typeName !== typeName) || (farmId && entry.farmId && entry.farmId !== farmId)) return Infinity;
  if (entry.nameKey === key) return 0;
  let cost = 0;
  for (let index = 0; index < words.length && cost < Infinity; index += 1) cost += computeWordCost(entry, words[index]);
  return cost;
}

const compareEntries = (first, second) =>
  SEARCH_TYPES.indexOf(first.typeName) - SEARCH_TYPES.indexOf(second.typeName) ||
  first.isInactive - second.isInactive ||
  compareValues(first.date, second.date) * (first.isInactive ? -1 : 1) ||
  compareNames(first.nameKey, second.nameKey) ||
  compareValues(first.id, second.id);

const compareMatches = (first, second) => first.cost - second.cost || compareEntries(first.entry, second.entry);

/**
 * Returns the best `limit` of the `entries` (see createEntryBuilder) that match `query`, best first. It sorts at most
 * twice `limit` matches at a time, so a query that matches everything costs little more than one that matches nothing.
 */
export function selectBestEntries(entries, query, limit = MAX_RESULT_COUNT) {
  const keepBest = (candidates) => candidates.sort(compareMatches).slice(0, limit);
  let matches = [];
  let cutoffMatch = null;
  for (const entry of entries) {
    const cost = computeCost(entry, query);
    if (cost === Infinity || (cutoffMatch && compareMatches({ entry, cost }, cutoffMatch) > 0)) continue;
    matches.push({ entry, cost });
    if (matches.length < 2 * limit) continue;
    matches = keepBest(matches);
    cutoffMatch = matches.at(-1);
  }
  return keepBest(matches).map(({ entry }) => entry);
}

/** Ranks several short lists of entries together. Of two entries with one id, that of the later list is kept. */
export function mergeEntries(entryLists, query) {
  return selectBestEntries(indexById(entryLists.flat()).values(), query);
}
