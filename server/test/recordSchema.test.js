import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { z } from 'zod';

import { TABLES } from '../records/tables.js';
import { openTestDatabase } from './support/startTestServer.js';

const database = await openTestDatabase();
after(database.close);

const selectRows = async (text, values) => (await database.pool.query(text, values)).rows;

for (const { type, name: tableName, columns } of Object.values(TABLES)) {
  test(`${tableName} has the columns, enums and references of its declaration`, async () => {
    const { shape } = type.recordSchema;
    const storedColumns = await selectRows(
      `SELECT attname, format_type(atttypid, NULL) AS type, attnotnull FROM pg_attribute
       WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped`,
      [tableName],
    );
    const expectedColumns = Object.values(columns).map(({ property, name, sqlType }) => [
      name,
      [sqlType.replace('timestamptz', 'timestamp with time zone'), !shape[property].safeParse(null).success],
    ]);
    assert.deepEqual(Object.fromEntries(storedColumns.map((row) => [row.attname, [row.type, row.attnotnull]])), {
      org_id: ['uuid', true],
      change_number: ['bigint', true],
      ...Object.fromEntries(expectedColumns),
    });

    const constraints = await selectRows(
      'SELECT pg_get_constraintdef(oid) AS text FROM pg_constraint WHERE conrelid = $1::regclass',
      [tableName],
    );
    const findConstraint = (prefix) => constraints.find(({ text }) => text.startsWith(prefix))?.text;
    assert.equal(findConstraint('PRIMARY KEY'), 'PRIMARY KEY (org_id, id)');
    assert.deepEqual(
      constraints.filter(({ text }) => /author_id|editor_id/.test(text)),
      [],
    );
    for (const { property, name, sqlType } of Object.values(columns)) {
      const enumValues = findConstraint(`CHECK ((${name} = ANY`)?.match(/\w+(?='::text)/g);
      const jsonSchema = z.toJSONSchema(shape[property]);
      assert.deepEqual(enumValues, (jsonSchema.anyOf?.[0] ?? jsonSchema).enum, name);
      const target = sqlType === 'uuid' && TABLES[type.references[property]?.recordType];
      if (target)
        assert.ok(findConstraint(`FOREIGN KEY (org_id, ${name}) REFERENCES ${target.name}(org_id, id)`), name);
    }
  });
}

test('every foreign key has a full index that starts with its columns', async () => {
  const unindexedKeys = await selectRows(`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND NOT EXISTS (
      SELECT FROM pg_index
      WHERE indrelid = conrelid AND indpred IS NULL AND (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
    )`);
  assert.deepEqual(unindexedKeys, []);
});
