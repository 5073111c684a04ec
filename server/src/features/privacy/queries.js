/** The order is the order of locking, so that two deletions cannot deadlock. */
export function selectMembersOfUser(transaction, userId) {
  return transaction.query('SELECT id, team_id FROM members WHERE user_id = $1 ORDER BY team_id', [
    userId,
  ]);
}

export function selectRole(transaction, memberId) {
  return transaction.queryOne('SELECT id, role FROM members WHERE id = $1', [memberId]);
}

export async function detachMember(transaction, memberId) {
  await transaction.query('UPDATE members SET user_id = NULL, is_active = false WHERE id = $1', [
    memberId,
  ]);
  await transaction.query('DELETE FROM sign_ins WHERE member_id = $1', [memberId]);
}

export function deleteUser(transaction, userId) {
  return transaction.query('DELETE FROM users WHERE id = $1', [userId]);
}

export function anonymizeMember(transaction, { memberId, displayName }) {
  return transaction.query(
    `UPDATE members SET display_name = $3, job_title = 'none', invite_code = NULL
     WHERE team_id = $1 AND id = $2`,
    [transaction.teamId, memberId, displayName],
  );
}

export function deleteOpResults(transaction, memberId) {
  return transaction.query('DELETE FROM op_results WHERE team_id = $1 AND member_id = $2', [
    transaction.teamId,
    memberId,
  ]);
}

export function selectTeamName(transaction) {
  return transaction.queryOne('SELECT name FROM teams WHERE id = $1', [transaction.teamId]);
}

export function deleteTeamRows(transaction) {
  return transaction.query('DELETE FROM teams WHERE id = $1', [transaction.teamId]);
}
