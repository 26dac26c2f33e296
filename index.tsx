import "./global.css";

import { registerRootComponent } from "expo";

import { App } from "@/app/root";
import { deviceServices } from "@/services/device/device-services";

registerRootComponent(() => <App services={deviceServices} />);
