import { INCIDENTS } from "@/dev/incidents/incidents";
import { startPrimary } from "@/dev/postgres/primary";
import { startShop } from "@/dev/postgres/shop";

void startPrimary().then(async (primary) => {
  process.once("disconnect", () => primary.destroy());
  await startShop(primary);
  await INCIDENTS["lock-queue"].stage(primary);
  process.send!(primary.port);
});
