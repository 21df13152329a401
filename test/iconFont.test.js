import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findIconCodePoints } from '../scripts/iconFont.js';

const CODE_POINTS = { bug: 0xf00e4, chevronDown: 0xf0140, chevronUp: 0xf0143, plus: 0xf0415 };

test('icon names are found in attributes, tables and conditions of project sources in every chunk', () => {
  const sourceMaps = [
    {
      sources: ['/components/Row.js', '/node_modules/icons/glyphs.json', '/assets/icon.png'],
      sourcesContent: [`<Icon name="plus" />; isOpen?'chevron-up':'chevron-down'; 'constructor'`, '{"abacus":1}', null],
    },
    { sources: ['/components/appearance.js'], sourcesContent: ["[{ icon: `bug` }, { icon: 'plus' }]"] },
  ];
  assert.deepEqual(findIconCodePoints(sourceMaps), Object.values(CODE_POINTS));
});
