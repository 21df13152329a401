import { RECORD_TYPES } from './recordTypes.js';

const ALL_REFERENCES = Object.values(RECORD_TYPES).flatMap((referrerType) =>
  Object.entries(referrerType.references).map(([property, { inherits = [], watches = [], ...reference }]) => ({
    ...reference,
    referrerType,
    property,
    inherits,
    observedProperties: [...inherits, ...watches],
    summaries: referrerType.summaries.filter((summary) => summary.property === property),
  })),
);

const indexByType = (getValue) => Object.fromEntries(Object.keys(RECORD_TYPES).map((name) => [name, getValue(name)]));

/** By type name, the references that its records hold. */
export const OUTGOING_REFERENCES = indexByType((name) =>
  ALL_REFERENCES.filter(({ referrerType }) => referrerType.name === name),
);

/** By type name, the references that point at its records. */
export const INCOMING_REFERENCES = indexByType((name) =>
  ALL_REFERENCES.filter(({ recordType }) => recordType === name),
);

/** By type name, the `summary` of a record with no children. */
export const EMPTY_SUMMARIES = indexByType((name) =>
  Object.fromEntries(
    INCOMING_REFERENCES[name]
      .flatMap(({ summaries }) => summaries)
      .map((summary) => [summary.name, summary.emptyValue]),
  ),
);

/** Lists the ids in the value of a reference property, which is an id, null or an array of ids. */
export function listReferencedIds(value) {
  if (Array.isArray(value)) return value;
  return value ? [value] : [];
}
