/** Across teams. Equal times come in random order, so that two workers rarely take the same post. */
export function selectPostsToCheck(database, { now, limit, excludedIds }) {
  return database.query(
    `SELECT team_id, id FROM posts
     WHERE next_check_at <= $1 AND id <> ALL($3)
     ORDER BY next_check_at, random() LIMIT $2`,
    [now, limit, excludedIds],
  );
}

/** Across teams. */
export function selectPostsWithoutSponsor(database) {
  return database.query(
    `SELECT p.team_id, p.id FROM posts p
     LEFT JOIN members m ON m.team_id = p.team_id AND m.id = p.sponsor_member_id
     WHERE p.needs_approval AND p.state IN ('awaiting_approval', 'scheduled')
       AND (m.is_active AND m.role = 'sponsor') IS NOT TRUE`,
  );
}

export async function selectUnpublishedPostIds(transaction, network) {
  const rows = await transaction.query(
    `SELECT id FROM posts WHERE team_id = $1 AND state <> 'published' AND networks ? $2`,
    [transaction.teamId, network],
  );
  return rows.map((row) => row.id);
}

export async function replaceRenditions(transaction, postId, filesByNetwork) {
  const key = [transaction.teamId, postId];
  await transaction.query('DELETE FROM post_renditions WHERE team_id = $1 AND post_id = $2', key);
  await transaction.query(
    `INSERT INTO post_renditions (team_id, post_id, network, file)
     SELECT $1, $2, key, value FROM jsonb_each($3)`,
    [...key, JSON.stringify(filesByNetwork)],
  );
}

export async function selectRenditionFiles(transaction, postId) {
  const rows = await transaction.query(
    'SELECT network, file FROM post_renditions WHERE team_id = $1 AND post_id = $2',
    [transaction.teamId, postId],
  );
  return Object.fromEntries(rows.map(({ network, file }) => [network, file]));
}

/** Returns the active members among `memberIds`, and the owner, with their current addresses. */
export function selectContacts(database, teamId, memberIds) {
  return database.query(
    `SELECT m.id, m.role, u.email FROM members m JOIN users u ON u.id = m.user_id
     WHERE m.team_id = $1 AND m.is_active AND (m.id = ANY($2) OR m.role = 'owner')`,
    [teamId, memberIds],
  );
}
