import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/src/App";

import { createDevAdapters } from "./createDevAdapters";
import { DevMenu } from "./menu/DevMenu";

const adapters = createDevAdapters();

registerRootComponent(() => createElement(App, { adapters }, createElement(DevMenu)));
