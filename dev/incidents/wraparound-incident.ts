import { PRACTICE_DATABASE } from "@/dev/postgres/logins";

import type { Incident } from "./incident";

/** The smallest value that PostgreSQL accepts from 9.5 on. */
const FREEZE_MAX_AGE = 100_000;

export const wraparoundIncident: Incident = {
  description: "A database's transaction ID age is well past its freeze limit",
  settings: { autovacuum_freeze_max_age: FREEZE_MAX_AGE, autovacuum_naptime: 2 },
  async stage(primary) {
    // The prepared transaction stops vacuum from freezing. Each subtransaction then uses one ID.
    await primary.runSql("BEGIN; SELECT txid_current(); PREPARE TRANSACTION 'import-12'");
    await primary.runSql(`
      create temp table consumed_ids (id int);
      do $$ begin
        for id in 1..${FREEZE_MAX_AGE * 1.6} loop
          begin insert into consumed_ids values (id); exception when others then null; end;
        end loop;
      end $$`);
    return {
      async resolve() {
        await primary.runSql("ROLLBACK PREPARED 'import-12'");
        for (const database of [PRACTICE_DATABASE, "postgres", "template1"]) {
          await primary.runSql("VACUUM FREEZE", { database });
        }
      },
    };
  },
};
