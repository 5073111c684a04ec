export function selectMemberships(database, userId) {
  return database.query(
    `SELECT m.id, m.team_id, m.role, t.name AS team_name
     FROM members m JOIN teams t ON t.id = m.team_id
     WHERE m.user_id = $1 AND m.is_active ORDER BY t.name, m.id`,
    [userId],
  );
}
