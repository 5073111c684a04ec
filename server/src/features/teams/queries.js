export function selectMembership(transaction, memberId) {
  return transaction.queryOne(
    `SELECT m.role, m.is_active, m.access_epoch, t.tier, t.revision AS team_revision
     FROM members m JOIN teams t ON t.id = m.team_id
     WHERE m.team_id = $1 AND m.id = $2`,
    [transaction.teamId, memberId],
  );
}

export function insertTeam(transaction, { id, name }) {
  return transaction.query('INSERT INTO teams (id, name) VALUES ($1, $2)', [id, name]);
}

/** Brings back a member who left. Returns undefined when the user is an active member already. */
export function upsertMember(transaction, member) {
  const { teamId, userId, role, jobTitle, displayName, inviteCode } = member;
  return transaction.queryOne(
    `INSERT INTO members (team_id, user_id, role, job_title, display_name, invite_code)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, team_id) DO UPDATE
       SET role = $3, job_title = $4, display_name = $5, invite_code = $6, is_active = true
       WHERE NOT members.is_active
     RETURNING id, team_id, role`,
    [teamId, userId, role, jobTitle, displayName, inviteCode],
  );
}

export function selectActiveMember(transaction, memberId) {
  return transaction.queryOne(
    'SELECT id, role, invite_code FROM members WHERE team_id = $1 AND id = $2 AND is_active',
    [transaction.teamId, memberId],
  );
}

export function updateRole(transaction, memberId, role) {
  return transaction.query('UPDATE members SET role = $3 WHERE team_id = $1 AND id = $2', [
    transaction.teamId,
    memberId,
    role,
  ]);
}

export async function deactivateMember(transaction, memberId) {
  await transaction.query('UPDATE members SET is_active = false WHERE team_id = $1 AND id = $2', [
    transaction.teamId,
    memberId,
  ]);
  await transaction.runAsSystem(() =>
    transaction.query('DELETE FROM sign_ins WHERE member_id = $1', [memberId]),
  );
}

export function insertInvite(transaction, { code, role, jobTitle, expiresAt }) {
  return transaction.queryOne(
    `INSERT INTO invites (team_id, code, role, job_title, expires_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING code, role, job_title, expires_at`,
    [transaction.teamId, code, role, jobTitle, expiresAt],
  );
}

export function selectValidInvite(database, { code, now }) {
  return database.queryOne(
    'SELECT team_id, role, job_title FROM invites WHERE code = $1 AND expires_at > $2',
    [code, now],
  );
}

export function selectValidInvites(transaction, now) {
  return transaction.query(
    `SELECT code, role, job_title, expires_at FROM invites
     WHERE team_id = $1 AND expires_at > $2 ORDER BY expires_at DESC`,
    [transaction.teamId, now],
  );
}

export function deleteInvite(transaction, code) {
  return transaction.queryOne(
    'DELETE FROM invites WHERE team_id = $1 AND code = $2 RETURNING code',
    [transaction.teamId, code],
  );
}

export function deleteAllInvites(transaction) {
  return transaction.query('DELETE FROM invites WHERE team_id = $1', [transaction.teamId]);
}
