import { createSample, storeChanges } from './recordRequests.js';
import { startTestServer } from './startTestServer.js';

/** Starts a server for the test of `context` alone, since the job covers every organisation of its database. */
export async function startAlertServer(context, time, overrides) {
  const server = await startTestServer(overrides);
  context.after(server.stop);
  server.clock.setTime(time);
  return { server, owner: await server.signUpOwner() };
}

/** Stores a farm with one plot, one field and, given `task`, one task. The field is fallow unless `field` is given. */
export async function storeFarm(server, owner, { farm, field = { isFallow: true }, task }) {
  const ids = {};
  const changes = Object.entries({ farm, plot: {}, field, ...(task && { task }) }).map(([typeName, values]) => {
    const change = createSample(typeName, ids, values);
    ids[typeName] = change.recordId;
    return change;
  });
  await storeChanges(server, owner, changes);
  return ids;
}

export const listItems = async (server, session, path) =>
  (await server.createClient(session).get(path).expect(200)).body.items;
