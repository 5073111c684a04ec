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
