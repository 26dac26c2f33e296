import { describe } from "vitest";

import { defineAuthenticationTests } from "./authentication";
import { defineCaBundleTests } from "./ca-bundles";
import { createFixture, type TransportFactory } from "./fixture";
import { defineLifeCycleTests } from "./life-cycle";
import { defineNameTests } from "./names";
import { definePinTests } from "./pins";
import { defineProtocolTests } from "./protocol";
import { defineTrustTests } from "./trust";

/** What every `Transport` must do. Await it at the top level of a test file. */
export async function defineTransportContract(createTransport: TransportFactory) {
  const fixture = await createFixture(createTransport);
  describe("trust", () => defineTrustTests(fixture));
  describe("CA bundles", () => defineCaBundleTests(fixture));
  describe("pins", () => definePinTests(fixture));
  describe("names", () => defineNameTests(fixture));
  describe("authentication", () => defineAuthenticationTests(fixture));
  describe("protocol", () => defineProtocolTests(fixture));
  describe("life cycle", () => defineLifeCycleTests(fixture));
  return fixture;
}
