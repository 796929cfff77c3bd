import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/src/App";
import { createPhoneAdapters } from "@/src/createPhoneAdapters";

const adapters = createPhoneAdapters();

registerRootComponent(() => createElement(App, { adapters }));
