export function updatePasswordHash(transaction, { userId, passwordHash }) {
  return transaction.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}

export function deleteOtherSignIns(transaction, { userId, keptSignInId }) {
  return transaction.query(
    `DELETE FROM sign_ins
     WHERE member_id IN (SELECT id FROM members WHERE user_id = $1) AND id IS DISTINCT FROM $2`,
    [userId, keptSignInId],
  );
}

export function upsertPasswordReset(database, { userId, codeHash, expiresAt }) {
  return database.query(
    `INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [userId, codeHash, expiresAt],
  );
}

/** Counts an attempt, and returns the reset if it may still be used. */
export function countResetAttempt(database, { email, now, maxAttemptCount }) {
  return database.queryOne(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1)
       AND expires_at > $2 AND attempt_count < $3
     RETURNING user_id, code_hash`,
    [email, now, maxAttemptCount],
  );
}

export function deletePasswordReset(transaction, userId) {
  return transaction.queryOne(
    'DELETE FROM password_resets WHERE user_id = $1 RETURNING code_hash',
    [userId],
  );
}
