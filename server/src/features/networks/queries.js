const SELECT_LINKED_ACCOUNT = `
  SELECT a.team_id, a.id, a.network, a.remote_id, a.handle, a.profile_url, a.status,
         a.capabilities, c.grant_id, c.encrypted_tokens
  FROM social_accounts a JOIN social_credentials c ON (c.team_id, c.account_id) = (a.team_id, a.id)
  WHERE a.team_id = $1`;

export function selectAccountById(transaction, id) {
  return transaction.queryOne(`${SELECT_LINKED_ACCOUNT} AND a.id = $2`, [transaction.teamId, id]);
}

export function selectAccountByNetwork(transaction, network) {
  const values = [transaction.teamId, network];
  return transaction.queryOne(`${SELECT_LINKED_ACCOUNT} AND a.network = $2`, values);
}

/** Reads across teams. */
export function selectLinkedAccounts(database) {
  return database.query(`SELECT team_id, id FROM social_accounts WHERE status = 'linked'`);
}

/** Reads across teams, because two teams can link one account. */
export async function isGrantInUse(database, grantId) {
  const sql = 'SELECT 1 FROM social_credentials WHERE grant_id = $1 LIMIT 1';
  return Boolean(await database.queryOne(sql, [grantId]));
}

export function upsertCredentials(transaction, { accountId, grantId, encryptedTokens }) {
  return transaction.query(
    `INSERT INTO social_credentials (team_id, account_id, grant_id, encrypted_tokens)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (team_id, account_id)
     DO UPDATE SET grant_id = excluded.grant_id, encrypted_tokens = excluded.encrypted_tokens`,
    [transaction.teamId, accountId, grantId, encryptedTokens],
  );
}

/** An advisory lock, so that an unlink does not wait for a slow token endpoint. */
export function lockTokens(transaction, accountId) {
  return transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [accountId]);
}

/** Does nothing when the account was linked again since `account` was read. */
export function replaceTokens(transaction, account, encryptedTokens) {
  return transaction.query(
    `UPDATE social_credentials SET encrypted_tokens = $4
     WHERE team_id = $1 AND account_id = $2 AND encrypted_tokens = $3`,
    [transaction.teamId, account.id, account.encryptedTokens, encryptedTokens],
  );
}

/** Does nothing when the account was linked again since `account` was read. */
export function markRelinkRequired(transaction, account) {
  return transaction.query(
    `UPDATE social_accounts SET status = 'relink_required'
     WHERE team_id = $1 AND id = $2 AND status = 'linked' AND EXISTS (
       SELECT FROM social_credentials
       WHERE team_id = $1 AND account_id = $2 AND encrypted_tokens = $3)`,
    [transaction.teamId, account.id, account.encryptedTokens],
  );
}

export function insertLink(transaction, { id, memberId, network, returnUrl, expiresAt }) {
  return transaction.query(
    `INSERT INTO social_links (team_id, id, member_id, network, return_url, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [transaction.teamId, id, memberId, network, returnUrl, expiresAt],
  );
}

/** The OAuth callback has no team, so it passes the database and not a team transaction. */
export function selectLink(queryable, id) {
  return queryable.queryOne(
    `SELECT id, member_id, network, return_url, encrypted_choices, expires_at
     FROM social_links WHERE id = $1`,
    [id],
  );
}

export function updateLinkChoices(transaction, id, encryptedChoices) {
  return transaction.query(
    'UPDATE social_links SET encrypted_choices = $3 WHERE team_id = $1 AND id = $2',
    [transaction.teamId, id, encryptedChoices],
  );
}

export function deleteLink(transaction, id) {
  const sql = 'DELETE FROM social_links WHERE team_id = $1 AND id = $2';
  return transaction.query(sql, [transaction.teamId, id]);
}

export function deleteExpiredLinks(database, now) {
  return database.query('DELETE FROM social_links WHERE expires_at < $1', [now]);
}
