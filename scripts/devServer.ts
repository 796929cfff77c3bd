import { spawn, type ChildProcess } from "node:child_process";
import { createInterface } from "node:readline";

import { getServerPython } from "./serverEnvironment";

const READY_MESSAGE = "Windway API listening";

/** Starts `python -m dev` with `args`, prints its output, and calls `onReady` once it listens. */
export function startDevServer(
  args: string[],
  env: NodeJS.ProcessEnv,
  onReady: () => void,
): ChildProcess {
  const server = spawn(getServerPython(), ["-u", "-m", "dev", ...args], {
    cwd: "server",
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  createInterface(server.stdout).on("line", (line) => {
    console.log(line);
    if (line.startsWith(READY_MESSAGE)) onReady();
  });
  return server;
}
