import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEntryBuilder } from '../search/entries.js';
import { mergeEntries, parseQuery, selectBestEntries } from '../search/ranking.js';
import vocabulary from '../vocabulary/es.js';

const createField = (id, name, values) => ({ id, name, farmId: 'farm', plotId: 'plot', ...values });
const createChild = (id, values) => ({ id, farmId: 'farm', fieldId: 'field 12', ...values });
const createTask = (id, status, dueDate) => createChild(id, { type: 'irrigation', title: '', status, dueDate });
const createDelivery = (ticket, date) => createChild(ticket, { fieldId: 'field 7', ticket, date, truck: 'A45BC' });

const RECORDS = {
  plot: [{ id: 'plot', farmId: 'farm', name: 'El Cañaveral', code: 'L3' }],
  field: [
    createField('field 112', '112'),
    createField('field 120', '120'),
    createField('field 12b', '12-B', { farmId: 'other farm', plotId: null }),
    createField('field 12', '12'),
    createField('field 7', '7', { variety: 'CP72-2086' }),
  ],
  crew: [
    { id: 'archived crew', name: 'Corte 1', isArchived: true },
    { id: 'crew', name: 'Corte 2', isArchived: false },
  ],
  machine: [{ id: 'machine', name: 'Camión (grande)', kind: 'Transporte', isArchived: false }],
  task: [
    createTask('old task', 'done', '2024-01-01'),
    createTask('later task', 'planned', '2026-05-01'),
    createTask('recent task', 'cancelled', '2026-01-01'),
    createTask('next task', 'planned', '2026-04-01'),
  ],
  delivery: [createDelivery('T-4510', '2026-01-01'), createDelivery('T-000451', '2020-01-01')],
};

const buildEntry = createEntryBuilder({
  getRecord: (typeName, id) => RECORDS[typeName].find((record) => record.id === id),
  getLabel: (key) => key.split('.').reduce((labels, name) => labels[name], vocabulary),
});
const ENTRIES = Object.entries(RECORDS).flatMap(([typeName, records]) =>
  records.map((record) => buildEntry(typeName, record)),
);
const TASK_IDS = ['next task', 'later task', 'recent task', 'old task'];

const searchIds = (text, filters) => selectBestEntries(ENTRIES, parseQuery(text, filters)).map(({ id }) => id);

test('an exact name precedes a whole word, a prefix, an infix and a match in the details', () => {
  assert.deepEqual(searchIds('12'), ['field 12', 'field 12b', 'field 120', 'field 112', ...TASK_IDS]);
});

test('accents, letter case, Unicode form, punctuation and word order are ignored', () => {
  for (const text of ['CAMION', ' camión ', 'camio\u0301n', '(grande', 'grande camion', 'transp']) {
    assert.deepEqual(searchIds(text), ['machine'], text);
  }
  for (const text of ['t4510', 'T 4510', '#t-4510']) assert.deepEqual(searchIds(text), ['T-4510'], text);
  for (const text of ['canaveral', 'l3']) assert.equal(searchIds(text)[0], 'plot', text);
  for (const text of ['', '  ', '.*', '\\']) assert.equal(parseQuery(text), null);
});

test('every word must match the name, the type, the location or another detail', () => {
  assert.deepEqual(searchIds('riego 12'), TASK_IDS);
  assert.deepEqual(searchIds('riego 7'), []);
  assert.deepEqual(searchIds('tablón 7'), ['field 7']);
  assert.deepEqual(searchIds('cp 72'), ['field 7']);
  assert.deepEqual(searchIds('a45bc'), ['T-4510', 'T-000451']);
});

test('a ticket matches without its leading zeros, and an archived record comes last', () => {
  assert.deepEqual(searchIds('451'), ['T-000451', 'T-4510']);
  assert.deepEqual(searchIds('corte'), ['crew', 'archived crew']);
});

test('filters narrow by type and by farm, which crews do not belong to', () => {
  assert.deepEqual(searchIds('12', { typeName: 'task' }), TASK_IDS);
  assert.deepEqual(searchIds('12', { farmId: 'other farm' }), ['field 12b']);
  assert.equal(searchIds('corte', { farmId: 'other farm' }).length, 2);
});

test('the bounded selection, whole or merged from pages, equals the head of a full sort', () => {
  const entries = Array.from({ length: 1500 }, (_item, index) =>
    buildEntry('delivery', createDelivery(String((index * 7919) % 5000), `${2000 + (index % 27)}-01-01`)),
  );
  for (const query of ['1', '12', 'entrega'].map((text) => parseQuery(text))) {
    const expected = selectBestEntries(entries, query, Infinity).slice(0, 100);
    const pages = [entries.slice(0, 900), entries.slice(600)].map((page) => selectBestEntries(page, query));
    assert.deepEqual(selectBestEntries(entries, query), expected);
    assert.deepEqual(mergeEntries(pages, query), expected);
  }
});
