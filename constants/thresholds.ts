export interface Thresholds {
  warnSeconds: number;
  critSeconds: number;
  lagWarnBytes: number;
  lagWarnSeconds: number;
}

export const DEFAULT_THRESHOLDS: Thresholds = {
  warnSeconds: 5,
  critSeconds: 60,
  lagWarnBytes: 16 * 1024 * 1024,
  lagWarnSeconds: 30,
};
