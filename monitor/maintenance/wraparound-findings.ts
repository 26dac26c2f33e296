import type { Finding, FindingRule } from "@/monitor/findings/finding";
import { createRollbackSql } from "@/monitor/locks/lock-text";
import { createDropSlotSql } from "@/monitor/replication/slots";
import { formatInteger } from "@/utils/format";

import { CRITICAL_XID_AGE, isFreezeOverdue, type Wraparound } from "./wraparound";

const VACUUM_SQL = "VACUUM (FREEZE, VERBOSE);";

function createAdvice({ database, oldPreparedGid, oldSlotName }: Wraparound): Finding["advice"] {
  if (oldPreparedGid !== null) {
    return {
      text: `An old prepared transaction stops vacuum from freezing rows. Finish it in its own database, then vacuum ${database}.`,
      sql: createRollbackSql({ gid: oldPreparedGid }),
    };
  }
  if (oldSlotName !== null) {
    return {
      text: `An old replication slot stops vacuum from freezing rows. Drop it if nothing needs it, then vacuum ${database}.`,
      sql: createDropSlotSql(oldSlotName),
    };
  }
  return {
    text: `End any long transaction, then run this in the database ${database}.`,
    sql: VACUUM_SQL,
  };
}

export const findWraparoundRisk: FindingRule = ({ wraparound }) => {
  if (!wraparound || !isFreezeOverdue(wraparound)) return [];
  const { database, xidAge, freezeMaxAge } = wraparound;
  return [
    {
      kind: "wraparound",
      subjectId: "",
      severity: xidAge >= CRITICAL_XID_AGE ? "critical" : "warning",
      title: `Database ${database} is well past its freeze limit`,
      detail: `Transaction ID age ${formatInteger(xidAge)} · limit ${formatInteger(freezeMaxAge)}`,
      evidence: { view: "maintenance" },
      advice: createAdvice(wraparound),
    },
  ];
};
