import { startLivePreview } from "@/dev/live-preview";

import { runCommand } from "./run-command";

runCommand(() => startLivePreview(process.env.DATABASE_URL));
