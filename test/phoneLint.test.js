import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Linter } from 'eslint';
import { HERMES_RULES, PHONE_SYNTAX_RESTRICTIONS } from '../scripts/phoneLintRules.js';

const CONFIG = {
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
  rules: { ...HERMES_RULES, 'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS] },
};
const isRefused = (source) => new Linter().verify(source, CONFIG).some(({ ruleId }) => ruleId !== null);

test('code that fails on a phone only is refused', () => {
  const sources = [
    'items.toSorted()',
    'Object.groupBy(items, getKey)',
    'new Intl.ListFormat("es")',
    'AbortSignal.timeout(1)',
    'ids.union(otherIds)',
    'recordsById.values().map(getName)',
    'crypto.randomUUID()',
    '/[a]/v',
    '<Switch aria-label="Name" />',
    '<View>{items.length && <List />}</View>',
  ];
  assert.deepEqual(sources.filter(isRefused), sources);
});

test('its portable equivalents are accepted', () => {
  const sources = [
    'z.union([first, second])',
    'Object.values(records).map(getName)',
    '[...recordsById.values()].map(getName)',
    'recordsById.keys().next()',
    '<View>{items.length > 0 && <List />}</View>',
  ];
  assert.deepEqual(sources.filter(isRefused), []);
});
