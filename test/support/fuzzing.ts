import * as fc from "fast-check";

// A fixed seed keeps CI repeatable. FUZZ_RUNS and FUZZ_SEED start a long run.
fc.configureGlobal({
  seed: Number(process.env.FUZZ_SEED ?? 5432),
  numRuns: Number(process.env.FUZZ_RUNS ?? 300),
});

/** Text made of the fragments that matter to a parser, mixed with arbitrary characters. */
export function createTextArbitrary(fragments: string[]) {
  const fragment = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments), weight: 6 },
    fc.string({ unit: "binary", maxLength: 3 }),
  );
  return fc.array(fragment, { maxLength: 40, size: "max" }).map((parts) => parts.join(""));
}

export { fc };
