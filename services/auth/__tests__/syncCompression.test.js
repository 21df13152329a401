import { gunzipSync } from 'node:zlib';
import { createRecord } from '@zafral/domain/mutations/changes.js';
import { Platform } from 'react-native';
import { createSignedInServices } from '../../../test/app/createTestServices.js';
import { readSentMutations } from '../../../test/support/readSentMutations.js';

const CREW_COUNT = 20;

test('a gzip sync body is text on Android, whose network module compresses it, and bytes on iOS', async () => {
  const adapter = jest.fn().mockRejectedValue(new Error('Network Error'));
  const { store, syncEngine } = await createSignedInServices({ adapter });
  await store.save(
    Array.from({ length: CREW_COUNT }, (_item, index) => createRecord('crew', { name: `Crew ${index}` })),
  );
  await syncEngine.syncNow();

  const [{ data, headers }] = adapter.mock.lastCall;
  expect(headers.get('Content-Encoding')).toBe('gzip');
  const text = Platform.OS === 'android' ? data : gunzipSync(data).toString();
  expect(readSentMutations(text)).toHaveLength(CREW_COUNT);
});
