/** Starts the development processes, and stops all of them when one ends or on Ctrl-C. */
import { type ChildProcess, spawn, spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { parseArgs } from "node:util";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");

const { values: options } = parseArgs({
  options: {
    "allow-network": { type: "boolean", default: false },
    "in-memory": { type: "boolean", default: false },
    "api-port": { type: "string", default: "8000" },
    "app-port": { type: "string", default: "8081" },
  },
});
const apiHost = options["allow-network"] ? "0.0.0.0" : "127.0.0.1";

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function requireFreePort(optionName: "api-port" | "app-port"): Promise<void> {
  const port = Number(options[optionName]);
  return new Promise((resolve) => {
    const server = createServer()
      .once("error", () =>
        exitWithMessage(`Port ${port} is in use: free it, or add \`-- --${optionName} PORT\`.`),
      )
      .listen(port, "localhost", () => server.close(() => resolve()));
  });
}

function startPythonModule(moduleArguments: string): ChildProcess {
  return spawn(PYTHON_PATH, ["-m", ...moduleArguments.split(" ")], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, EARWORD_DEV_ALLOW_NETWORK: options["allow-network"] ? "1" : "0" },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

function startRealServer(): ChildProcess[] {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage("Install the server's packages with `poetry -P server install`.");
  }
  const preparation = spawnSync(PYTHON_PATH, ["-m", "dev.prepare_database"], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  if (preparation.status !== 0) process.exit(1);
  return [
    `uvicorn --factory dev.api:create_dev_app --host ${apiHost} --port ${options["api-port"]} --log-level warning`,
    "celery --quiet -A dev.worker worker --concurrency 2",
    "celery --quiet -A dev.worker beat",
  ].map(startPythonModule);
}

function startInMemoryServer(): ChildProcess[] {
  const scriptPath = path.join(ROOT_DIRECTORY, "dev/in-memory-server/serve.ts");
  const nodeArguments = ["--import", "tsx", scriptPath, apiHost, options["api-port"]];
  return [spawn(process.execPath, nodeArguments, { stdio: ["ignore", "inherit", "inherit"] })];
}

function startExpo(): ChildProcess {
  const hostOption = options["allow-network"] ? "--lan" : "--localhost";
  const expoArguments = ["start", "dev", "--dev-client", hostOption, "--port", options["app-port"]];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      // The project uses no Expo account or hosted service.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_DEV_API_PORT: options["api-port"],
      EXPO_PUBLIC_DEV_IN_MEMORY: options["in-memory"] ? "1" : "",
    },
    stdio: "inherit",
  });
}

async function startDevelopment(): Promise<void> {
  await requireFreePort("api-port");
  await requireFreePort("app-port");
  const serverProcesses = options["in-memory"] ? startInMemoryServer() : startRealServer();
  const childProcesses = [...serverProcesses, startExpo()];
  console.log(`API: http://localhost:${options["api-port"]}`);
  console.log(`Browser preview: http://localhost:${options["app-port"]}`);

  let isStopping = false;
  function stopProcesses(exitCode: number): void {
    if (isStopping) return;
    isStopping = true;
    process.exitCode = exitCode;
    childProcesses.forEach((childProcess) => childProcess.kill("SIGTERM"));
  }
  process.on("SIGINT", () => stopProcesses(0));
  process.on("SIGTERM", () => stopProcesses(0));
  for (const childProcess of childProcesses) {
    childProcess.on("exit", (exitCode) => stopProcesses(exitCode ?? 1));
  }
}

void startDevelopment();
