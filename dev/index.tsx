import "@/global.css";
import "./preview.css";

import { registerRootComponent } from "expo";

import { App } from "@/app/root";

import { browserServices } from "./stand-ins/browser-services";
import { addSeedServer } from "./stand-ins/seed-server";

void addSeedServer(browserServices).finally(() => {
  registerRootComponent(() => <App services={browserServices} />);
});
