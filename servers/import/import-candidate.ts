import type { ServerDraft } from "@/servers/server";

const IMPORT_NOTES = {
  "tls-raised-to-require": "Its sslmode allows plaintext, so it becomes require",
  "ask-for-user": "No user: you are asked for one when you open it",
  "ask-for-ca": "Its CA file is not on this device: add it in the editor",
  "database-from-user": "No dbname, so the user's name is used",
  "channel-binding-required": "Channel binding stays required",
  "client-certificate-not-supported": "Client certificates are not supported and are left out",
  "duplicate-key-ignored": "A key appears twice, and the first value is used",
  "hostaddr-ignored": "hostaddr is ignored, and the host name is used",
  "host-is-this-phone": "On this device, that host is the device itself",
  "inline-comment-removed": "A comment after a value was removed",
  "quotes-removed": "Quotes around a value were removed",
  "password-kept-literally": "The password's quotes or leading space are kept as part of it",
  "name-shortened": "The name was shortened to 40 characters",
  "one-row-per-host": "The section lists several hosts, and each becomes a server",
  "keys-ignored": "Other keys are ignored",
};

const IMPORT_REASONS = {
  "missing-host": "Missing host",
  "missing-host-has-hostaddr": "Missing host: rename hostaddr to host",
  "unix-socket": "The host is a Unix socket, which a phone cannot reach",
  "bad-host": "The host is not a host name or IP address",
  "too-many-hosts": "A section can list at most 32 hosts",
  "bad-port": "Port must be 1–65535, with one port or one for each host",
  "bad-sslmode": "Unknown sslmode",
  "bad-channel-binding": "Unknown channel_binding",
  "value-too-long": "The user, database or password is too long",
  "duplicate-section": "An earlier section has the same name",
  "nested-service": "A section cannot refer to another service",
  "malformed-header": "The header must be a [name] on a line of its own",
  "malformed-line": "A line is not key=value",
  "not-utf8": "A value is not UTF-8: save the file as UTF-8",
};

export type ImportNote = keyof typeof IMPORT_NOTES;
export type ImportReason = keyof typeof IMPORT_REASONS;

export interface ValidCandidate {
  valid: true;
  sectionName: string;
  draft: ServerDraft;
  notes: ImportNote[];
  ignoredKeys: string[];
}

interface InvalidCandidate {
  valid: false;
  sectionName: string;
  reason: ImportReason;
  lineNumber: number | null;
}

export type ImportCandidate = ValidCandidate | InvalidCandidate;

/** The reason of an invalid candidate, or the notes of a valid one. */
export function listCandidateRemarks(candidate: ImportCandidate): string[] {
  if (!candidate.valid) {
    const { reason, lineNumber } = candidate;
    return [
      reason === "malformed-line" ? `Line ${lineNumber} is not key=value` : IMPORT_REASONS[reason],
    ];
  }
  return candidate.notes.map((note) =>
    note === "keys-ignored"
      ? `${IMPORT_NOTES[note]}: ${candidate.ignoredKeys.join(", ")}`
      : IMPORT_NOTES[note],
  );
}
