import { format } from "date-fns/format";

export const MISSING_VALUE = "—";

const BYTE_UNITS = ["B", "kB", "MB", "GB", "TB"];
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

const integerFormat = new Intl.NumberFormat("en-US", { maximumFractionDigits: 0 });

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** One decimal below 10, a whole number from there. */
export function formatNumber(value: number | null | undefined): string {
  if (value == null) return MISSING_VALUE;
  return value < 10 ? String(Number(value.toFixed(1))) : formatInteger(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds down, so that 100% always means all. */
export function formatPercent(ratio: number | null | undefined): string {
  return ratio == null ? MISSING_VALUE : `${Math.floor(ratio * 1000) / 10}%`;
}

/** Uses PostgreSQL's units, in which 1 kB is 1,024 bytes. */
export function formatBytes(bytes: number | null | undefined): string {
  if (bytes == null) return MISSING_VALUE;
  const exponent = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), BYTE_UNITS.length - 1);
  return `${formatNumber(bytes / 1024 ** exponent)} ${BYTE_UNITS[exponent]}`;
}

function padUnit(value: number): string {
  return String(Math.floor(value)).padStart(2, "0");
}

/** Rounds down, so that the text never reaches a threshold before the colour does. */
export function formatDuration(seconds: number | null | undefined): string {
  if (seconds == null) return MISSING_VALUE;
  const minutes = seconds / SECONDS_PER_MINUTE;
  const hours = seconds / SECONDS_PER_HOUR;
  if (seconds < 10) return `${(Math.floor(seconds * 10) / 10).toFixed(1)}s`;
  if (minutes < 1) return `${Math.floor(seconds)}s`;
  if (hours < 1) return `${Math.floor(minutes)}m ${padUnit(seconds % 60)}s`;
  if (seconds < SECONDS_PER_DAY) return `${Math.floor(hours)}h ${padUnit(minutes % 60)}m`;
  return `${Math.floor(seconds / SECONDS_PER_DAY)}d ${padUnit(hours % 24)}h`;
}

/** Like `formatDuration`, in whole seconds. */
export function formatAge(seconds: number): string {
  return seconds < 10 ? `${Math.max(0, Math.floor(seconds))}s` : formatDuration(seconds);
}

export function formatMilliseconds(milliseconds: number): string {
  if (milliseconds >= 1000) return formatDuration(milliseconds / 1000);
  return `${milliseconds < 1 ? Number(milliseconds.toFixed(2)) : formatNumber(milliseconds)} ms`;
}

export function formatClockTime(timeMs: number): string {
  return format(timeMs, "HH:mm:ss");
}

export function formatDateTime(timeMs: number): string {
  return format(timeMs, "d MMM, HH:mm:ss");
}

export function formatDate(timeMs: number): string {
  return format(timeMs, "d MMM yyyy");
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
