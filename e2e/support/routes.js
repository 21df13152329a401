import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Relative to the project root, because Jest also imports this module and has no import.meta.
const APP_DIRECTORY = path.resolve('app');
const SEARCH_PARAMS_PATTERN = /\{([^{}]*)\} = useLocalSearchParams\(/;

/** A `new` route takes its parent in the query: the first `…Id` parameter that its file reads. */
function findParentQuery(fileName) {
  if (path.basename(fileName) !== 'new.js') return '';
  const source = readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8');
  const parameterName = source.match(SEARCH_PARAMS_PATTERN)?.[1].match(/\w+Id\b/)?.[0];
  return parameterName ? `?${parameterName}=[${parameterName}]` : '';
}

/** Returns `{pattern, isSignedOut}` for each route file, with patterns such as '/fields/[fieldId]/edit'. */
export function listRoutes() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((fileName) => /^[^_+].*\.js$/.test(path.basename(fileName)))
    .map((fileName) => {
      const segments = fileName.replace(/\.js$/, '').split(path.sep);
      const pathname = segments.filter((segment) => !segment.startsWith('(') && segment !== 'index').join('/');
      return { pattern: `/${pathname}${findParentQuery(fileName)}`, isSignedOut: segments[0] === '(auth)' };
    })
    .sort((left, right) => left.pattern.localeCompare(right.pattern));
}

/** Replaces each `[nameId]` in `pattern` with the id in `exampleIds` of the record type that is, or ends with, `name`. */
export function fillRoute(pattern, exampleIds) {
  return pattern.replaceAll(/\[(\w+)Id\]/g, (parameter, name) => {
    const typeName =
      name in exampleIds ? name : Object.keys(exampleIds).find((key) => key.toLowerCase().endsWith(name.toLowerCase()));
    if (!typeName) throw new Error(`No demo record fills ${parameter} of the route ${pattern}.`);
    return exampleIds[typeName];
  });
}
