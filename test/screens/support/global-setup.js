const { fork } = require("node:child_process");
const { once } = require("node:events");

// The servers start in a child process, because Jest's loader cannot run the ESM they depend on.
module.exports = async () => {
  const child = fork(require.resolve("./staged-server.ts"), { execArgv: ["--import", "tsx"] });
  const [port] = await once(child, "message", { signal: AbortSignal.timeout(90_000) });
  process.env.STAGED_SERVER_PORT = port;
  globalThis.stagedServerProcess = child;
};
