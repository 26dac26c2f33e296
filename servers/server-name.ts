import { MAX_NAME_LENGTH } from "./server-form";

export function truncateName(name: string, maxLength = MAX_NAME_LENGTH): string {
  return Array.from(name).slice(0, maxLength).join("").trimEnd();
}

/** Adds " (2)", " (3)" and so on where needed, within the length limit. */
export function createUniqueName(name: string, takenNames: ReadonlySet<string>): string {
  let uniqueName = truncateName(name);
  for (let copyNumber = 2; takenNames.has(uniqueName); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    uniqueName = truncateName(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return uniqueName;
}
