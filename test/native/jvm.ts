import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { afterAll } from "vitest";

import type { TransportEnvironment } from "@/test/contract/fixture";

import { STAND_IN_CLASSES } from "./stand-in-classes";

const BRIDGE_SOURCE = path.join(import.meta.dirname, "StdioBridge.java");
const LIBRARY_SOURCES = path.resolve("node_modules/react-native-tcp-socket/android/src/main/java");
const TRUST_STORE_PASSWORD = "changeit";

const runCommand = promisify(execFile);

async function compileBridge(directory: string) {
  for (const [qualifiedName, declaration] of Object.entries(STAND_IN_CLASSES)) {
    const segments = qualifiedName.split(".");
    const sourcePath = `${path.join(directory, ...segments)}.java`;
    await mkdir(path.dirname(sourcePath), { recursive: true });
    await writeFile(
      sourcePath,
      `package ${segments.slice(0, -1).join(".")}; public ${declaration}`,
    );
  }
  const sourcePath = [directory, LIBRARY_SOURCES].join(path.delimiter);
  await runCommand("javac", ["-sourcepath", sourcePath, "-d", directory, BRIDGE_SOURCE]);
}

/** Writes the JVM's configuration files and returns the system properties that name them. */
async function writeEnvironment(directory: string, environment: TransportEnvironment) {
  const hostLines = Object.entries(environment.addressesByHost).flatMap(([host, addresses]) =>
    addresses.map((address) => `${address} ${host}\n`),
  );
  await writeFile(path.join(directory, "hosts"), hostLines.join(""));
  // The JDK disables TLS 1.1 by default, which would hide a missing minimum version in the patch.
  await writeFile(path.join(directory, "java.security"), "jdk.tls.disabledAlgorithms=SSLv3\n");
  await writeFile(path.join(directory, "roots.pem"), environment.systemRootsPem);
  const storeArgs = ["-keystore", "roots.p12", "-storepass", TRUST_STORE_PASSWORD];
  await runCommand("keytool", ["-importcert", "-noprompt", "-file", "roots.pem", ...storeArgs], {
    cwd: directory,
  });
  return [
    "-Djdk.net.hosts.file=hosts",
    "-Djava.security.properties=java.security",
    "-Djavax.net.ssl.trustStore=roots.p12",
    `-Djavax.net.ssl.trustStorePassword=${TRUST_STORE_PASSWORD}`,
  ];
}

/** Compiles the library's Java from node_modules and runs it until the test file ends. */
export async function startJvm(environment: TransportEnvironment) {
  const directory = await mkdtemp(path.join(tmpdir(), "tuskwatch-jvm-"));
  afterAll(() => rm(directory, { recursive: true }));
  const [properties] = await Promise.all([
    writeEnvironment(directory, environment),
    compileBridge(directory),
  ]);
  const jvm = spawn("java", [...properties, "-classpath", ".", "StdioBridge"], {
    cwd: directory,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exit = once(jvm, "exit");
  afterAll(async () => {
    jvm.stdin.end();
    await exit;
  });
  return jvm;
}
