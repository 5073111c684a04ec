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

export function insertMember(transaction, { teamId, userId, role, jobTitle, displayName }) {
  return transaction.queryOne(
    `INSERT INTO members (team_id, user_id, role, job_title, display_name)
     VALUES ($1, $2, $3, $4, $5) RETURNING id, team_id, role`,
    [teamId, userId, role, jobTitle, displayName],
  );
}

export function insertInvite(transaction, { code, role, jobTitle, expiresAt }) {
  return transaction.queryOne(
    `INSERT INTO invites (team_id, code, role, job_title, expires_at)
     VALUES ($1, $2, $3, $4, $5) RETURNING code, role, job_title, expires_at`,
    [transaction.teamId, code, role, jobTitle, expiresAt],
  );
}

export function selectValidInvite(transaction, { code, now }) {
  return transaction.queryOne(
    'SELECT team_id, role, job_title FROM invites WHERE code = $1 AND expires_at > $2',
    [code, now],
  );
}
