// Runs the server's Python in server/, with this script's arguments.
import { spawnSync } from "node:child_process";

import { getServerPython } from "./serverEnvironment";

const { status } = spawnSync(getServerPython(), process.argv.slice(2), {
  cwd: "server",
  stdio: "inherit",
});
process.exitCode = status ?? 1;
