import { dropRequest } from '../support/createTestDevice.js';
import { readSentMutations } from '../support/readSentMutations.js';

/** Returns an id that the transaction of the request sends to the database, or undefined when it writes nothing. */
function getMarker({ path, body }) {
  if (path === '/photos') return body.get('id');
  return readSentMutations(body)[0]?.mutationId;
}

/** The load balancer in front of `cluster`. `createInterceptor()` returns one device's link to it, which injects faults. */
export function createFaultyNetwork({ cluster, schedule, random }) {
  let isReplicaFaultActive = false;
  const pickReplica = () => random.pickItem(cluster.replicas.filter(({ url }) => url));
  const sendToAnyReplica = (send) => send({ baseURL: pickReplica().url });

  /** One such fault at a time, and only while both servers run: a server that starts needs its database and media. */
  const createExclusiveInjector = (send, inject) => async (countFault) => {
    if (isReplicaFaultActive || !cluster.replicas.every(({ url }) => url)) return sendToAnyReplica(send);
    isReplicaFaultActive = true;
    const replica = pickReplica();
    return inject(replica, () => send({ baseURL: replica.url }), countFault).finally(() => {
      isReplicaFaultActive = false;
    });
  };

  function createServerInjectors(send, request) {
    const marker = getMarker(request);
    if (!marker) return {};
    const createCut = (phase) => (countFault) =>
      cluster.runWithBreakpoint({ marker, phase, onHit: async () => countFault() }, () => sendToAnyReplica(send));
    const createOutage = (phase, causeOutage) =>
      createExclusiveInjector(send, (replica, sendToReplica, countFault) => {
        async function onHit() {
          countFault();
          await causeOutage(replica);
        }
        return cluster.runWithBreakpoint({ marker, phase, onHit }, sendToReplica);
      });
    const createKill = (phase) => createOutage(phase, (replica) => replica.killAndRestart());

    if (request.path === '/sync') {
      return {
        'server killed before a commit': createKill('beforeCommit'),
        'server killed after a commit': createKill('afterCommit'),
        'database cut before a write': createCut('beforeWrite'),
        'database cut before a commit': createCut('beforeCommit'),
        'database cut after a commit': createCut('afterCommit'),
        'all database connections cut': createOutage('beforeCommit', cluster.cutDatabaseConnections),
      };
    }
    return {
      'server killed before a photo commit': createKill('beforeCommit'),
      'database cut before a photo commit': createCut('beforeCommit'),
      'database cut after a photo commit': createCut('afterCommit'),
      'media write failed': createExclusiveInjector(send, (replica, sendToReplica, countFault) =>
        replica.runWithoutMedia(sendToReplica).catch((error) => {
          if (error.code === 'media_unavailable') countFault();
          throw error;
        }),
      ),
    };
  }

  const createLinkInjectors = (send) => ({
    'request dropped': (countFault) => dropRequest().finally(countFault),
    'reply dropped': (countFault) => sendToAnyReplica(send).then(countFault).then(dropRequest),
    async 'request sent twice at once'(countFault) {
      const responses = [sendToAnyReplica(send), sendToAnyReplica(send)];
      await Promise.allSettled(responses);
      countFault();
      return random.pickItem(responses);
    },
  });

  const createRepeatInjectors = (send, earlierExchange) => ({
    async 'earlier request repeated'(countFault) {
      await sendToAnyReplica(earlierExchange.send);
      countFault();
      return sendToAnyReplica(send);
    },
    async 'earlier reply repeated'(countFault) {
      countFault();
      return earlierExchange.response;
    },
  });

  function createInterceptor() {
    let lastWrite = null;
    return async (send, request) => {
      const injectors = {
        ...createServerInjectors(send, request),
        ...createLinkInjectors(send),
        ...(lastWrite && createRepeatInjectors(send, lastWrite)),
      };
      const response = await schedule.runWithFault(injectors, () => sendToAnyReplica(send));
      if (response.data.results?.length > 0 && response !== lastWrite?.response) lastWrite = { send, response };
      return response;
    };
  }

  return { createInterceptor, sendToAnyReplica };
}
