import { isIP, type LookupFunction } from "node:net";

import { createNodeTransport } from "@/dev/network/node-transport";
import { defineTransportContract } from "@/test/contract/transport-contract";

function createLookup(addressesByHost: Record<string, string[]>): LookupFunction {
  return (host, _options, callback) => {
    const addresses = addressesByHost[host]?.map((address) => ({ address, family: isIP(address) }));
    const error = addresses ? null : Object.assign(new Error(host), { code: "ENOTFOUND" });
    setImmediate(() => callback(error, addresses ?? []));
  };
}

await defineTransportContract(({ systemRootsPem, addressesByHost }) =>
  createNodeTransport({ systemRootsPem, lookup: createLookup(addressesByHost) }),
);
