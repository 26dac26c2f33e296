const { once } = require("node:events");

module.exports = async () => {
  globalThis.stagedServerProcess.disconnect();
  await once(globalThis.stagedServerProcess, "exit");
};
