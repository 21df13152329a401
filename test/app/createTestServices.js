import { configure } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createRecord, stampMutations } from '@zafral/domain/mutations/changes.js';
import { evaluateMutations } from '@zafral/domain/mutations/evaluateMutations.js';
import { ROLES } from '@zafral/domain/records/enums.js';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice.js';
import { createHttpClient } from '../../services/api/createHttpClient.js';
import { createSessionManager } from '../../services/auth/createSessionManager.js';
import { createPreferencesStore } from '../../services/preferences/createPreferencesStore.js';
import { addCleanup } from './cleanups.js';

// The default of one second can be shorter than a screen takes to render on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

const rejectAsOffline = () => Promise.reject(new Error('Network Error'));

/** Returns the records, by type, of an organisation with a member of each role after the server applied `changes`. */
export async function buildRecords({ changes, role, now }) {
  const orgId = randomUUID();
  const members = ROLES.map((memberRole) => ({
    id: randomUUID(),
    role: memberRole,
    name: `Test ${memberRole}`,
    email: `${memberRole}@zafral.test`,
    status: 'active',
  }));
  const accountChanges = [
    createRecord('organization', { id: orgId, name: 'Test organisation' }),
    ...members.map((member) => createRecord('member', member)),
  ];
  const { results, writes } = await evaluateMutations({
    mutations: stampMutations([...accountChanges, ...changes], { now, generateId: randomUUID }),
    actor: { orgId, memberId: members.find((member) => member.role === role).id, role },
    source: 'system',
    now,
    loadRecords: () => [],
  });
  const rejection = results.find(({ error }) => error);
  if (rejection) throw new Error(`A seed change was rejected: ${JSON.stringify(rejection.error)}`);

  const records = {};
  for (const { recordType, record } of writes) (records[recordType] ??= []).push(record);
  return records;
}

/** Returns the app's real services on `device`, as after a cold start. `adapter` is an axios adapter. */
export async function createTestServices({
  device = createFakeDevice(),
  adapter = rejectAsOffline,
  language,
  themePreference,
} = {}) {
  const preferencesStore = createPreferencesStore(device);
  await preferencesStore.persist.rehydrate();
  if (language) preferencesStore.getState().setLanguage(language);
  if (themePreference) preferencesStore.getState().setThemePreference(themePreference);

  const createClient = (options) => createHttpClient({ baseUrl: 'https://zafral.test', adapter, ...options });
  const sessionManager = createSessionManager({ device, createClient });
  addCleanup(sessionManager.suspend);
  await sessionManager.restore();
  return { device, preferencesStore, sessionManager };
}

/**
 * Like `createTestServices`, signed in as `role`, with `changes` downloaded. `records` holds the results by type.
 * `builtRecords`, a result of `buildRecords`, replaces `changes` where many tests share a large seed.
 */
export async function createSignedInServices({ role = 'owner', changes = [], builtRecords, ...options } = {}) {
  const appServices = await createTestServices(options);
  const { device, sessionManager } = appServices;
  const records = builtRecords ?? (await buildRecords({ changes, role, now: device.clock.now() }));
  const [organization] = records.organization;
  const member = {
    ...records.member.find((candidate) => candidate.role === role),
    language: options.language ?? 'en',
    isEmailVerified: true,
  };

  await sessionManager.startSession({ token: 'test-token', member, organization });
  const { store, syncEngine } = sessionManager.state.getState().services;
  // Nothing syncs in the background, where it would update a screen outside act(). `syncNow` still works.
  await syncEngine.stop();
  await store.sync.applyReply({ results: [], changes: records, deletions: [], cursor: 'seeded', hasMore: false });
  return { ...appServices, store, syncEngine, member, organization, records };
}
