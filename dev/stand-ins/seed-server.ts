import { SEED_PATH, type SeedReply } from "@/dev/relay/protocol";
import { formatAddress } from "@/servers/server";
import { ServerRepository } from "@/servers/server-repository";
import type { Services } from "@/services/services";

import { openRelaySocket } from "./relay-transport";

function fetchSeed(): Promise<SeedReply> {
  return new Promise((resolve) => {
    const socket = openRelaySocket(SEED_PATH);
    socket.onmessage = ({ data }: MessageEvent<string>) => resolve(JSON.parse(data) as SeedReply);
    socket.onclose = () => resolve(null);
  });
}

/** Adds the DATABASE_URL server once. The marker outlives the server, so a deletion lasts. */
export async function addSeedServer(services: Services): Promise<void> {
  const draft = await fetchSeed();
  if (!draft) return;
  const markerKey = `seeded ${draft.user}@${formatAddress(draft)}`;
  if (await services.storage.get(markerKey)) return;

  const repository = new ServerRepository(services);
  await repository.loadServers();
  await repository.addServers([draft]);
  await services.storage.set(markerKey, "true");
}
