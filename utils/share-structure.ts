type Container = Record<string, unknown>;

function isContainer(value: unknown): value is Container {
  return (
    typeof value === "object" &&
    value !== null &&
    (value.constructor === Object || value.constructor === Array)
  );
}

/**
 * Returns a value equal to `next` that reuses every unchanged object and array of `previous`,
 * so that selectors and memoized components can compare by identity.
 */
export function shareStructure<Value>(previous: unknown, next: Value): Value {
  if (previous === next || !isContainer(previous) || !isContainer(next)) return next;
  if (Array.isArray(previous) !== Array.isArray(next)) return next;

  const keys = Object.keys(next);
  const result = (Array.isArray(next) ? [] : {}) as Container;
  let isUnchanged = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    result[key] = shareStructure(previous[key], next[key]);
    isUnchanged &&= key in previous && result[key] === previous[key];
  }
  return (isUnchanged ? previous : result) as Value;
}
