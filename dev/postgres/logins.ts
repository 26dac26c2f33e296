export interface Login {
  user: string;
  password: string;
}

export const PRACTICE_DATABASE = "orders";

/** Roles of the throwaway loopback servers that the demo and the tests create. */
export const LOGINS = {
  superuser: { user: "postgres", password: "practice-superuser" },
  /** Member of pg_monitor, where the server has that role. */
  monitor: { user: "monitor", password: "practice-monitor" },
  /** Member of pg_signal_backend only, where the server has that role. */
  signaller: { user: "signaller", password: "practice-signaller" },
  unprivileged: { user: "On-call Reader", password: "practice-unprivileged" },
  /** Owns the practice tables and runs the workload. */
  application: { user: "shop", password: "practice-application" },
} satisfies Record<string, Login>;
