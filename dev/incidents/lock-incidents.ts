import { type Incident, startSessions, waitForLockWaiters } from "./incident";

const READER_SQL = `-- recent orders
SELECT id, total
FROM orders
WHERE customer_id = 42
  AND status <> 'cancelled'
ORDER BY placed_at DESC
LIMIT 20`;
const RESERVE_STOCK_SQL = "UPDATE products SET stock = stock - 1 WHERE id = 1";

export const lockQueueIncident: Incident = {
  description: "An idle transaction blocks DDL, which blocks 50 readers",
  async stage(primary) {
    const holder = await primary.openSession({ applicationName: "checkout-worker" });
    await holder.runSql("BEGIN");
    await holder.runSql("UPDATE orders SET status = 'paid' WHERE id = 1");
    const migration = await primary.openSession({ applicationName: "migrate" });
    void migration.startSql("ALTER TABLE orders ALTER COLUMN status SET DEFAULT 'placed'");
    await waitForLockWaiters(primary, 1);
    await startSessions(primary, 50, READER_SQL);
    await waitForLockWaiters(primary, 51);
    return { rootCausePid: holder.pid, resolve: () => holder.runSql("ROLLBACK") };
  },
};

export const rowContentionIncident: Incident = {
  description: "500 sessions wait on one row",
  settings: { max_connections: 700 },
  async stage(primary) {
    const holder = await primary.openSession({ applicationName: "stock-sync" });
    await holder.runSql("BEGIN");
    await holder.runSql(RESERVE_STOCK_SQL);
    await startSessions(primary, 500, RESERVE_STOCK_SQL);
    await waitForLockWaiters(primary, 500);
    return { rootCausePid: holder.pid, resolve: () => holder.runSql("ROLLBACK") };
  },
};

export const preparedTransactionIncident: Incident = {
  description: "A prepared transaction blocks others",
  async stage(primary) {
    const owner = await primary.openSession({ applicationName: "payments" });
    await owner.runSql(`BEGIN; ${RESERVE_STOCK_SQL}; PREPARE TRANSACTION 'payment-7731'`);
    await primary.closeSessions([owner]);
    await startSessions(primary, 8, RESERVE_STOCK_SQL);
    await waitForLockWaiters(primary, 8);
    return { resolve: () => primary.runSql("ROLLBACK PREPARED 'payment-7731'") };
  },
};
