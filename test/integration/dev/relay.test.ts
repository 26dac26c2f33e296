import { once } from "node:events";

import { afterAll, describe, expect, test } from "vitest";
import { WebSocket } from "ws";

import { startPreviewServer } from "@/dev/relay/preview-server";
import { SEED_PATH, TRANSPORT_PATH } from "@/dev/relay/protocol";
import { createSeedDraft } from "@/dev/relay/seed-draft";

const preview = await startPreviewServer({
  seed: createSeedDraft("postgres://monitor:example@localhost/shop?sslmode=verify-ca"),
  handleRequest: (_request, response) => response.end("page"),
});
afterAll(() => preview.close());

const { port } = new URL(preview.url);

function openSocket(path: string, options: object) {
  return new WebSocket(`ws://localhost:${port}${path}`, options);
}

test("its own page receives the DATABASE_URL server", async () => {
  const [message] = await once(openSocket(SEED_PATH, { origin: preview.url }), "message");

  expect(JSON.parse(message)).toMatchObject({
    user: "monitor",
    password: "example",
    tlsMode: "verify-ca",
  });
});

test("the seed is not available over plain HTTP", async () => {
  expect(await (await fetch(preview.url + SEED_PATH)).text()).toBe("page");
});

describe.for([SEED_PATH, TRANSPORT_PATH])("%s", (path) => {
  test.for([
    { case: "a missing Origin", options: {} },
    { case: "another site's Origin", options: { origin: "http://example.com" } },
    { case: "another local port's Origin", options: { origin: "http://localhost:1" } },
    { case: "a missing Host", options: { origin: preview.url, setHost: false } },
    {
      case: "another Host with a matching Origin",
      options: { origin: `http://example.com:${port}`, headers: { host: `example.com:${port}` } },
    },
  ])("refuses $case", async ({ options }) => {
    await expect(once(openSocket(path, options), "open")).rejects.toThrow(
      /Unexpected server response: 40[03]/,
    );
  });
});
