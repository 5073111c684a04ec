export function selectSignedInMember(database, { signInId, memberId, teamId }) {
  return database.queryOne(
    `SELECT m.id, m.team_id, m.user_id, m.role, m.is_active, m.access_epoch, s.id AS sign_in_id,
            t.tier, t.revision AS team_revision, (SELECT epoch FROM database_epoch) AS database_epoch
     FROM members m
     JOIN teams t ON t.id = m.team_id
     LEFT JOIN sign_ins s ON s.id = $1 AND s.member_id = m.id
     WHERE m.id = $2 AND m.team_id = $3`,
    [signInId, memberId, teamId],
  );
}

export function selectUserByEmail(database, email) {
  return database.queryOne('SELECT id, password_hash FROM users WHERE email = $1', [email]);
}

export function selectUser(database, userId) {
  return database.queryOne('SELECT id, email, password_hash FROM users WHERE id = $1', [userId]);
}

/** Returns undefined when the email is taken. */
export function insertUser(transaction, { id, email, passwordHash }) {
  return transaction.queryOne(
    `INSERT INTO users (id, email, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [id, email, passwordHash],
  );
}

/** Prefers `preferredMemberId`, and then the team that the user last signed in to. */
export function selectDefaultMember(database, { userId, preferredMemberId }) {
  return database.queryOne(
    `SELECT m.id, m.team_id, m.role FROM members m
     WHERE m.user_id = $1 AND m.is_active
     ORDER BY m.id = $2 IS TRUE DESC,
              (SELECT max(created_at) FROM sign_ins WHERE member_id = m.id) DESC NULLS LAST
     LIMIT 1`,
    [userId, preferredMemberId],
  );
}

export function selectMemberById(transaction, memberId) {
  return transaction.queryOne('SELECT id, team_id, role, is_active FROM members WHERE id = $1', [
    memberId,
  ]);
}

export function insertSignIn(transaction, memberId) {
  return transaction.queryOne('INSERT INTO sign_ins (member_id) VALUES ($1) RETURNING id', [
    memberId,
  ]);
}

export function deleteSignIn(database, signInId) {
  return database.query('DELETE FROM sign_ins WHERE id = $1', [signInId]);
}

export function insertRefreshToken(transaction, token) {
  return transaction.query(
    `INSERT INTO refresh_tokens (token_hash, sign_in_id, predecessor_hash, expires_at)
     VALUES ($1, $2, $3, $4)`,
    [token.tokenHash, token.signInId, token.predecessorHash, token.expiresAt],
  );
}

export function lockSignInOfRefreshToken(transaction, { tokenHash, now }) {
  return transaction.queryOne(
    `SELECT s.id FROM sign_ins s JOIN refresh_tokens r ON r.sign_in_id = s.id
     WHERE r.token_hash = $1 AND r.expires_at > $2 FOR UPDATE OF s`,
    [tokenHash, now],
  );
}

/** Keeps the used token and its successors, and deletes the sign-in's other tokens. */
export function deleteSupersededRefreshTokens(transaction, { signInId, tokenHash }) {
  return transaction.query(
    `DELETE FROM refresh_tokens
     WHERE sign_in_id = $1 AND token_hash <> $2 AND predecessor_hash IS DISTINCT FROM $2`,
    [signInId, tokenHash],
  );
}
