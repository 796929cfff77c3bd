import { existsSync } from "node:fs";
import { resolve } from "node:path";

const DEFAULT_TEST_DATABASE_URL = "mysql://root@127.0.0.1:3306/windway_test";
const PYTHON_PATH = process.platform === "win32" ? "Scripts/python.exe" : "bin/python";

/** Returns the interpreter of the server's virtual environment, or exits when there is none. */
export function getServerPython(): string {
  const pythonPath = resolve(__dirname, "../server/.venv", PYTHON_PATH);
  if (!existsSync(pythonPath)) {
    console.error("The server's packages are missing: run `poetry -C server install` first.");
    process.exit(1);
  }
  return pythonPath;
}

/** Returns `TEST_DATABASE_URL` with `suffix` added to the database's name. */
export function getTestDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? DEFAULT_TEST_DATABASE_URL);
  url.pathname += `_${suffix}`;
  return url.href;
}

export const TEST_API_PORT = 8100;
/** Arguments of `python -m dev` for an empty server on the test ports. */
export const TEST_SERVER_ARGS = [
  "--reset",
  "--host=127.0.0.1",
  `--port=${TEST_API_PORT}`,
  "--smtp-port=1125",
];
