// Starts the development server and Expo. Arguments are passed to `expo start`.
import { spawn, type ChildProcess } from "node:child_process";

import { startDevServer } from "./devServer";

const API_PORT = process.env.API_PORT ?? "8000";
const SMTP_PORT = process.env.SMTP_PORT ?? "1025";

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill("SIGTERM");
}

/** When either process ends, the other is stopped, and a failure becomes this script's exit code. */
function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.once("exit", (exitCode) => {
    if (exitCode && !child.killed) process.exitCode = exitCode;
    stopChildren();
  });
}

/** Expo owns the terminal's input, for its QR code and key commands. */
function startExpo(): void {
  const args = [
    require.resolve("expo/bin/cli"),
    "start",
    "dev",
    "--dev-client",
    ...process.argv.slice(2),
  ];
  superviseChild(
    spawn(process.execPath, args, { stdio: "inherit", env: { ...process.env, API_PORT } }),
  );
}

process.on("SIGINT", stopChildren);
process.on("SIGTERM", stopChildren);
superviseChild(
  startDevServer(["--port", API_PORT, "--smtp-port", SMTP_PORT], process.env, startExpo),
);
