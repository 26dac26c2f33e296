import * as z from "zod/mini";

import { DEFAULT_THRESHOLDS, type Thresholds } from "@/constants/thresholds";

export const SETTINGS_STORAGE_KEY = "settings";
export const SETTINGS_FORMAT_VERSION = 1;

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_THRESHOLD = 999_999;

const positiveInteger = z.int().check(z.positive());

export const storedSettingsSchema = z.object({
  version: z.literal(SETTINGS_FORMAT_VERSION),
  settings: z.object({
    theme: z.enum(["system", "light", "dark"]),
    warnSeconds: positiveInteger,
    critSeconds: positiveInteger,
    lagWarnBytes: positiveInteger,
    lagWarnSeconds: positiveInteger,
    isAppLockEnabled: z.prefault(z.boolean(), false),
  }),
});

export type Settings = z.output<typeof storedSettingsSchema>["settings"];

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_THRESHOLDS,
  theme: "system",
  isAppLockEnabled: false,
};

const thresholdField = z.pipe(
  z.string().check(
    z.trim(),
    z.refine(
      (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_THRESHOLD,
      `Enter a whole number from 1 to ${MAX_THRESHOLD}`,
    ),
  ),
  z.transform((text) => Number(text)),
);

export const thresholdsFormSchema = z.pipe(
  z
    .object({
      warnSeconds: thresholdField,
      critSeconds: thresholdField,
      lagWarnMegabytes: thresholdField,
      lagWarnSeconds: thresholdField,
    })
    .check(
      z.refine(({ warnSeconds, critSeconds }) => critSeconds > warnSeconds, {
        path: ["critSeconds"],
        error: "Critical must be longer than warning",
      }),
    ),
  z.transform(({ lagWarnMegabytes, ...seconds }): Thresholds => ({
    ...seconds,
    lagWarnBytes: lagWarnMegabytes * BYTES_PER_MEGABYTE,
  })),
);

export type ThresholdsFormValues = z.input<typeof thresholdsFormSchema>;

export function createThresholdsFormValues(thresholds: Thresholds): ThresholdsFormValues {
  return {
    warnSeconds: String(thresholds.warnSeconds),
    critSeconds: String(thresholds.critSeconds),
    lagWarnMegabytes: String(thresholds.lagWarnBytes / BYTES_PER_MEGABYTE),
    lagWarnSeconds: String(thresholds.lagWarnSeconds),
  };
}
