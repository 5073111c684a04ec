export function insertOrder(transaction, tier) {
  return transaction.query('INSERT INTO orders (team_id, tier) VALUES ($1, $2)', [
    transaction.teamId,
    tier,
  ]);
}

export function selectLatestOrder(transaction) {
  return transaction.queryOne(
    'SELECT tier FROM orders WHERE team_id = $1 ORDER BY id DESC LIMIT 1',
    [transaction.teamId],
  );
}

export function updateTier(transaction, tier) {
  return transaction.queryOne('UPDATE teams SET tier = $2 WHERE id = $1 RETURNING tier', [
    transaction.teamId,
    tier,
  ]);
}

export function selectAllOrders(database) {
  return database.query(
    `SELECT o.created_at, o.tier, t.id AS team_id, t.name AS team_name, u.email AS owner_email
     FROM orders o
     JOIN teams t ON t.id = o.team_id
     JOIN members m ON m.team_id = t.id AND m.role = 'owner'
     JOIN users u ON u.id = m.user_id
     ORDER BY o.id`,
  );
}
