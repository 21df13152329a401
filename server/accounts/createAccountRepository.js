const selectEpochMs = (column) => `extract(epoch FROM ${column}) * 1000`;

const USER_COLUMNS = `id, org_id AS "orgId", email, language, password_hash AS "passwordHash",
  is_email_verified AS "isEmailVerified", is_code_required AS "isCodeRequired"`;
const CODE_COLUMNS = `email, code_hash AS "codeHash", ${selectEpochMs('issued_at')} AS "issuedAt",
  attempt_count AS "attemptCount", language, confirms_password AS "confirmsPassword",
  pending_signup AS "pendingSignup"`;
const COUNTER_COLUMNS = `hit_count AS "hitCount", ${selectEpochMs('expires_at')} AS "expiresAt"`;

/** Users, tokens, invitations, codes and rate counters. Times are epoch milliseconds, and a missing row is null. */
export function createAccountRepository(queryable) {
  const queryRows = async (query, values) => (await queryable.query(query, values)).rows;
  const queryRow = async (query, values) => (await queryRows(query, values))[0] ?? null;

  return {
    /** Serialises the transactions that act on `email`, whether or not a row holds it yet. */
    async lockEmail(email) {
      await queryable.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    },

    getUser: (userId) => queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]),

    findUserByEmail: (email) => queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]),

    async insertUser({ id, orgId, email, language, passwordHash, isEmailVerified, isCodeRequired }) {
      await queryable.query(
        `INSERT INTO users (id, org_id, email, language, password_hash, is_email_verified, is_code_required)
         VALUES ($1, $2, $3, $4, $5, $6, $7)`,
        [id, orgId, email, language, passwordHash, isEmailVerified, isCodeRequired],
      );
    },

    /** Sets the properties that are defined, and returns the user. */
    updateUser: (userId, { email, language, passwordHash, isEmailVerified, isCodeRequired }) =>
      queryRow(
        `UPDATE users
         SET email = coalesce($2, email), language = coalesce($3, language),
           password_hash = coalesce($4, password_hash), is_email_verified = coalesce($5, is_email_verified),
           is_code_required = coalesce($6, is_code_required)
         WHERE id = $1 RETURNING ${USER_COLUMNS}`,
        [userId, email, language, passwordHash, isEmailVerified, isCodeRequired],
      ),

    /** Returns `{orgId, memberId, role, lastUsedAt}`. Every request runs this, so it is a prepared statement. */
    findToken: (tokenHash) =>
      queryRow({
        name: 'findToken',
        text: `SELECT users.org_id AS "orgId", users.id AS "memberId", members.role,
                 ${selectEpochMs('last_used_at')} AS "lastUsedAt"
               FROM access_tokens
               JOIN users ON users.id = access_tokens.user_id
               JOIN members ON members.org_id = users.org_id AND members.id = users.id
               WHERE token_hash = $1`,
        values: [tokenHash],
      }),

    async insertToken(tokenHash, userId, now) {
      const values = [tokenHash, userId, new Date(now)];
      await queryable.query(
        'INSERT INTO access_tokens (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
        values,
      );
    },

    async touchToken(tokenHash, now) {
      const values = [tokenHash, new Date(now)];
      await queryable.query('UPDATE access_tokens SET last_used_at = $2 WHERE token_hash = $1', values);
    },

    async deleteToken(tokenHash) {
      await queryable.query('DELETE FROM access_tokens WHERE token_hash = $1', [tokenHash]);
    },

    async deleteUserTokens(userId) {
      await queryable.query('DELETE FROM access_tokens WHERE user_id = $1', [userId]);
    },

    /** Returns the open invitations of `email`, latest first. */
    findInvitations: (email) =>
      queryRows(
        `SELECT org_id AS "orgId", member_id AS "memberId", email, ${selectEpochMs('invited_at')} AS "invitedAt"
         FROM invitations WHERE email = $1 ORDER BY invited_at DESC`,
        [email],
      ),

    async insertInvitation({ orgId, memberId, email, invitedAt }) {
      await queryable.query('INSERT INTO invitations (org_id, member_id, email, invited_at) VALUES ($1, $2, $3, $4)', [
        orgId,
        memberId,
        email,
        new Date(invitedAt),
      ]);
    },

    async deleteInvitation({ orgId, memberId }) {
      await queryable.query('DELETE FROM invitations WHERE org_id = $1 AND member_id = $2', [orgId, memberId]);
    },

    getCode: (email) => queryRow(`SELECT ${CODE_COLUMNS} FROM sign_in_codes WHERE email = $1`, [email]),

    /** Stores a code with no attempts, in place of the address's earlier one. */
    async saveCode({ email, codeHash, issuedAt, language, confirmsPassword, pendingSignup }) {
      await queryable.query(
        `INSERT INTO sign_in_codes
           (email, code_hash, issued_at, attempt_count, language, confirms_password, pending_signup)
         VALUES ($1, $2, $3, 0, $4, $5, $6)
         ON CONFLICT (email) DO UPDATE
         SET code_hash = $2, issued_at = $3, attempt_count = 0, language = $4, confirms_password = $5,
           pending_signup = $6`,
        [email, codeHash, new Date(issuedAt), language, confirmsPassword, pendingSignup],
      );
    },

    /** Counts one attempt atomically, and returns the code with that attempt included. */
    countCodeAttempt: (email) =>
      queryRow(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1 RETURNING ${CODE_COLUMNS}`,
        [email],
      ),

    /** Deletes exactly this code, and returns whether it was still there. */
    async consumeCode({ email, codeHash }) {
      const query = 'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2';
      return (await queryable.query(query, [email, codeHash])).rowCount === 1;
    },

    async deleteCodes(emails) {
      await queryable.query('DELETE FROM sign_in_codes WHERE email = ANY ($1)', [emails]);
    },

    getCounter: (key, now) =>
      queryRow(`SELECT ${COUNTER_COLUMNS} FROM rate_counters WHERE key = $1 AND expires_at > $2`, [key, new Date(now)]),

    /** Counts one hit atomically, in a new window of `windowMs` when none is open, and returns the counter. */
    incrementCounter: (key, now, windowMs) =>
      queryRow(
        `INSERT INTO rate_counters AS counter (key, hit_count, expires_at) VALUES ($1, 1, $3)
         ON CONFLICT (key) DO UPDATE
         SET hit_count = CASE WHEN counter.expires_at > $2 THEN counter.hit_count + 1 ELSE 1 END,
           expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
         RETURNING ${COUNTER_COLUMNS}`,
        [key, new Date(now), new Date(now + windowMs)],
      ),

    async deleteCounter(key) {
      await queryable.query('DELETE FROM rate_counters WHERE key = $1', [key]);
    },

    /** Deletes tokens last used by `tokenCutoff`, codes issued by `codeCutoff` and counters that expired by `now`. */
    async deleteExpiredRows({ tokenCutoff, codeCutoff, now }) {
      await queryable.query('DELETE FROM access_tokens WHERE last_used_at <= $1', [new Date(tokenCutoff)]);
      await queryable.query('DELETE FROM sign_in_codes WHERE issued_at <= $1', [new Date(codeCutoff)]);
      await queryable.query('DELETE FROM rate_counters WHERE expires_at <= $1', [new Date(now)]);
    },
  };
}
