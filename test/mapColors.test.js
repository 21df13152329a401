import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyFields, LAYER_NAMES } from '@zafral/domain/layers/mapLayers.js';
import { createTestFarm } from '@zafral/domain/test/support/createTestFarm.js';
import {
  clampRgb,
  differenceCiede2000,
  filterDeficiencyDeuter,
  filterDeficiencyProt,
  filterDeficiencyTrit,
  lrgb,
  wcagContrast,
} from 'culori';
import { getMapColors, LAYER_COLORS, pickLabelColor } from '../styles/mapColors.js';

// In CIEDE2000 units, of which about 2 are just noticeable.
const MIN_CLASS_DIFFERENCE = 15;
const MIN_GROUND_DIFFERENCE = 12;
const MIN_LABEL_CONTRAST = 4.5;

const VISION_FILTERS = {
  'normal vision': (color) => color,
  protanopia: filterDeficiencyProt(1),
  deuteranopia: filterDeficiencyDeuter(1),
  tritanopia: filterDeficiencyTrit(1),
};

// Machado's matrices are defined on linear RGB, and culori applies them to the channels of an 'rgb' colour as given.
const simulateVision = (vision, color) =>
  clampRgb({ ...VISION_FILTERS[vision]({ ...lrgb(color), mode: 'rgb' }), mode: 'lrgb' });

function listConfusions(pairs, minDifference) {
  return Object.keys(VISION_FILTERS).flatMap((vision) =>
    pairs
      .map((pair) => ({
        vision,
        pair,
        difference: differenceCiede2000()(...pair.map((color) => simulateVision(vision, color))),
      }))
      .filter(({ difference }) => difference < minDifference),
  );
}

test('the simulation reports the pairs that each deficiency confuses', () => {
  const listVisions = (pair) => listConfusions([pair], MIN_CLASS_DIFFERENCE).map(({ vision }) => vision);
  assert.deepEqual(listVisions(['#C86428', '#5A8C28']), ['protanopia', 'deuteranopia']);
  assert.deepEqual(listVisions(['#3FA877', '#3B9FE0']), ['tritanopia']);
});

for (const layerName of LAYER_NAMES) {
  const colors = Object.values(LAYER_COLORS[layerName]);

  test(`${layerName}: every class has a colour`, async () => {
    const field = (await createTestFarm()).getField();
    const fields = [...'ABCDEFG'].map((variety) => ({ ...field, variety }));
    const classes = classifyFields(layerName, fields, { today: '2026-03-15', inspectionGapDays: 21 });
    assert.deepEqual(
      Object.keys(LAYER_COLORS[layerName]),
      classes.map(({ key }) => key),
    );
  });

  test(`${layerName}: every pair of classes is distinct under each colour vision deficiency`, () => {
    const pairs = colors.flatMap((color, index) => colors.slice(index + 1).map((other) => [color, other]));
    assert.deepEqual(listConfusions(pairs, MIN_CLASS_DIFFERENCE), []);
  });

  // On the light ground, the dark outline marks a field whatever its fill.
  test(`${layerName}: every fill is distinct from the dark ground and keeps its label legible`, () => {
    const { land } = getMapColors({ isDark: true });
    assert.deepEqual(
      listConfusions(
        colors.map((color) => [color, land]),
        MIN_GROUND_DIFFERENCE,
      ),
      [],
    );
    assert.deepEqual(
      colors.filter((color) => wcagContrast(color, pickLabelColor(color)) < MIN_LABEL_CONTRAST),
      [],
    );
  });
}
