const copyRow = (row) => (row ? structuredClone(row) : null);

function deleteWhere(rows, predicate) {
  for (const [key, row] of rows) if (predicate(row)) rows.delete(key);
}

/** The in-memory counterpart of `createAccountRepository`. `records` is the record repository that holds the members. */
export function createMemoryAccountRepository(records) {
  const users = new Map();
  const tokens = new Map();
  const invitations = new Map();
  const codes = new Map();
  const counters = new Map();

  const getMember = ({ orgId, id, memberId = id }) => records.getRecord(orgId, 'member', memberId);

  /** Leaves out the rows whose member is deleted, as ON DELETE CASCADE does. */
  async function filterByMember(rows) {
    const members = await Promise.all(rows.map(getMember));
    return rows.filter((_row, index) => members[index]).map(copyRow);
  }

  const findUser = async (predicate) => (await filterByMember([...users.values()].filter(predicate)))[0] ?? null;
  const getUser = (userId) => findUser(({ id }) => id === userId);
  const getOpenCounter = (key, now) => (counters.get(key)?.expiresAt > now ? counters.get(key) : null);

  return {
    // In-memory transactions run one at a time, so there is nothing left to lock.
    lockEmail: async () => undefined,

    getUser,
    findUserByEmail: (email) => findUser((user) => user.email === email),
    async insertUser(user) {
      users.set(user.id, copyRow(user));
    },
    async updateUser(userId, changes) {
      const definedChanges = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
      if (users.has(userId)) Object.assign(users.get(userId), definedChanges);
      return getUser(userId);
    },

    async findToken(tokenHash) {
      const token = tokens.get(tokenHash);
      const user = users.get(token?.userId);
      const member = user && (await getMember(user));
      return member ? { orgId: user.orgId, memberId: user.id, role: member.role, lastUsedAt: token.lastUsedAt } : null;
    },
    async insertToken(tokenHash, userId, now) {
      tokens.set(tokenHash, { userId, lastUsedAt: now });
    },
    async touchToken(tokenHash, now) {
      if (tokens.has(tokenHash)) tokens.get(tokenHash).lastUsedAt = now;
    },
    async deleteToken(tokenHash) {
      tokens.delete(tokenHash);
    },
    async deleteUserTokens(userId) {
      deleteWhere(tokens, (token) => token.userId === userId);
    },

    async findInvitations(email) {
      const matches = await filterByMember([...invitations.values()].filter((row) => row.email === email));
      return matches.sort((first, second) => second.invitedAt - first.invitedAt);
    },
    async insertInvitation(invitation) {
      invitations.set(invitation.memberId, copyRow(invitation));
    },
    async deleteInvitation({ memberId }) {
      invitations.delete(memberId);
    },

    getCode: async (email) => copyRow(codes.get(email)),
    async saveCode(code) {
      codes.set(code.email, copyRow({ ...code, attemptCount: 0 }));
    },
    async countCodeAttempt(email) {
      if (codes.has(email)) codes.get(email).attemptCount += 1;
      return copyRow(codes.get(email));
    },
    consumeCode: async ({ email, codeHash }) => codes.get(email)?.codeHash === codeHash && codes.delete(email),
    async deleteCodes(emails) {
      for (const email of emails) codes.delete(email);
    },

    getCounter: async (key, now) => copyRow(getOpenCounter(key, now)),
    async incrementCounter(key, now, windowMs) {
      const { hitCount, expiresAt } = getOpenCounter(key, now) ?? { hitCount: 0, expiresAt: now + windowMs };
      counters.set(key, { hitCount: hitCount + 1, expiresAt });
      return copyRow(counters.get(key));
    },
    async deleteCounter(key) {
      counters.delete(key);
    },

    async deleteExpiredRows({ tokenCutoff, codeCutoff, now }) {
      deleteWhere(tokens, ({ lastUsedAt }) => lastUsedAt <= tokenCutoff);
      deleteWhere(codes, ({ issuedAt }) => issuedAt <= codeCutoff);
      deleteWhere(counters, ({ expiresAt }) => expiresAt <= now);
    },
  };
}
