export function insertChallenge(database, { purpose, challenge, userId, now, expiresAt }) {
  return database.queryOne(
    `WITH expired AS (DELETE FROM passkey_challenges WHERE expires_at < $4)
     INSERT INTO passkey_challenges (purpose, challenge, user_id, expires_at)
     VALUES ($1, $2, $3, $5) RETURNING id`,
    [purpose, challenge, userId, now, expiresAt],
  );
}

export function deleteValidChallenge(database, { id, now }) {
  return database.queryOne(
    `DELETE FROM passkey_challenges WHERE id = $1 AND expires_at > $2
     RETURNING purpose, challenge, user_id`,
    [id, now],
  );
}

export function selectPasskeys(database, userId) {
  return database.query(
    `SELECT id, credential_id, created_at, last_used_at FROM passkeys
     WHERE user_id = $1 ORDER BY created_at`,
    [userId],
  );
}

export function selectPasskeyByCredentialId(database, credentialId) {
  return database.queryOne(
    'SELECT id, user_id, public_key, counter FROM passkeys WHERE credential_id = $1',
    [credentialId],
  );
}

export function insertPasskey(database, userId, credential) {
  return database.query(
    'INSERT INTO passkeys (user_id, credential_id, public_key, counter) VALUES ($1, $2, $3, $4)',
    [userId, credential.id, Buffer.from(credential.publicKey), credential.counter],
  );
}

export function updatePasskeyUse(database, { id, counter }) {
  return database.query('UPDATE passkeys SET counter = $2, last_used_at = now() WHERE id = $1', [
    id,
    counter,
  ]);
}

export function lockUser(transaction, userId) {
  return transaction.queryOne(
    'SELECT password_hash IS NOT NULL AS has_password FROM users WHERE id = $1 FOR UPDATE',
    [userId],
  );
}

export function deletePasskey(transaction, { id, userId }) {
  return transaction.queryOne('DELETE FROM passkeys WHERE id = $1 AND user_id = $2 RETURNING id', [
    id,
    userId,
  ]);
}
