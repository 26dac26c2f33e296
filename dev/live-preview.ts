import { createProxyServer } from "http-proxy-3";

import { spawnExpo } from "./expo-cli";
import { findFreePort } from "./network/loopback";
import { isRunning } from "./postgres/programs";
import { type PreviewServer, startPreviewServer } from "./relay/preview-server";
import { createSeedDraft } from "./relay/seed-draft";
import { waitUntil } from "./wait-until";

const DEFAULT_PORT = 8081;

/** Builds the bundle once, so that the printed address opens straight into the app. */
async function buildFirstBundle(pageUrl: string): Promise<void> {
  const html = await (await fetch(pageUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1] ?? "";
  await (await fetch(new URL(bundlePath, pageUrl))).arrayBuffer();
}

/** Runs Metro on a private port, behind the preview server that also holds the relay. */
export async function startLivePreview(databaseUrl: string | undefined): Promise<PreviewServer> {
  const seed = databaseUrl ? createSeedDraft(databaseUrl) : null;
  const metroPort = await findFreePort();
  const metroUrl = `http://localhost:${metroPort}`;
  const metro = spawnExpo(
    ["start", "dev", "--web", "--localhost", "--port", String(metroPort)],
    ["ignore", "ignore", "inherit"],
  );
  process.once("exit", () => metro.kill());

  console.log("Bundling the app. The first run takes a minute or two.");
  await waitUntil("Metro accepts requests", () => {
    if (!isRunning(metro)) throw new Error("Metro exited at start-up");
    return fetch(`${metroUrl}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  });

  const proxy = createProxyServer({ target: metroUrl });
  proxy.on("error", (_error, _request, response) => response.destroy());
  const preview = await startPreviewServer({
    port: Number(process.env.PORT || DEFAULT_PORT),
    seed,
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, head),
  });
  await buildFirstBundle(preview.url);
  console.log(`Tuskwatch is running at ${preview.url}`);
  return preview;
}
