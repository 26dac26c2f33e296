import { afterEach, expect, test, vi } from "vitest";

import { TransportError } from "@/services/transport";
import { createStores } from "@/store/stores";
import { createFakeServices } from "@/test/fakes/fake-services";
import { createDraft } from "@/test/fakes/sample-data";

afterEach(() => vi.useRealTimers());

/** Each server refuses the connection after as many milliseconds as its port number. */
async function startCheck(ports: number[]) {
  const open = vi.fn(
    ({ port }) =>
      new Promise((_, reject) => setTimeout(() => reject(new TransportError("refused", "")), port)),
  );
  const { serversStore, checkStore } = createStores(createFakeServices({ transport: { open } }));
  await serversStore.getState().loadServers();
  await serversStore.getState().addServers(ports.map((port) => createDraft({ port })));
  vi.useFakeTimers();
  void checkStore.getState().checkAllServers();
  return { open, listResults: () => Object.values(checkStore.getState().results) };
}

test("checks four servers at a time", async () => {
  const { open } = await startCheck(new Array(50).fill(100));

  await vi.advanceTimersByTimeAsync(150);

  expect(open).toHaveBeenCalledTimes(8);
});

test("servers that hang do not hold up those after them", async () => {
  const { listResults } = await startCheck([
    ...new Array(4).fill(10_000),
    ...new Array(46).fill(10),
  ]);

  await vi.advanceTimersByTimeAsync(2000);

  expect(listResults().filter((result) => result === "pending")).toHaveLength(4);
});
