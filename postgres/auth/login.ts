import { md5 } from "@noble/hashes/legacy.js";
import { bytesToHex, concatBytes } from "@noble/hashes/utils.js";

import { createPgError, createProtocolError } from "@/postgres/error-catalog";
import type { MessageChannel } from "@/postgres/message-channel";
import type { ConnectionTarget } from "@/postgres/pg-client";
import { createLoginError } from "@/postgres/server-error";
import type { ParsedCertificate } from "@/postgres/tls/certificate";
import { getTrustBasis, isVerified } from "@/postgres/tls/tls-policy";
import type { BackendMessage } from "@/postgres/wire/backend-messages";
import {
  encodePassword,
  encodeSaslInitialResponse,
  encodeSaslResponse,
  encodeStartup,
} from "@/postgres/wire/frontend-messages";
import { encodeUtf8 } from "@/utils/utf8";

import { SCRAM_PLUS, ScramExchange } from "./scram";
import type { KeyDeriver } from "./scram-key";

export const APPLICATION_NAME = "Tuskwatch";

interface LoginContext {
  channel: MessageChannel;
  target: ConnectionTarget;
  password: string | null;
  certificate: ParsedCertificate;
  deriveKey: KeyDeriver;
}

async function receiveLoginMessage(channel: MessageChannel): Promise<BackendMessage> {
  const message = await channel.receive();
  if (message.type === "error") throw createLoginError(message);
  return message;
}

async function expectMessage<Type extends BackendMessage["type"]>(
  channel: MessageChannel,
  expectedType: Type,
): Promise<Extract<BackendMessage, { type: Type }>> {
  const message = await receiveLoginMessage(channel);
  if (message.type !== expectedType) {
    throw createProtocolError(`Expected ${expectedType} but received ${message.type}`);
  }
  return message as Extract<BackendMessage, { type: Type }>;
}

function requirePassword({ password }: LoginContext): string {
  if (!password) throw createPgError("password-required");
  return password;
}

function hashMd5Password(user: string, password: string, salt: Uint8Array): string {
  const storedHash = bytesToHex(md5(encodeUtf8(password + user)));
  return `md5${bytesToHex(md5(concatBytes(encodeUtf8(storedHash), salt)))}`;
}

async function runScramExchange(context: LoginContext, offeredMechanisms: string[]): Promise<void> {
  const { channel, target, certificate, deriveKey } = context;
  const { channelBindingData } = certificate;
  const exchange = new ScramExchange({ offeredMechanisms, channelBindingData, deriveKey });
  if (target.requireChannelBinding && exchange.mechanism !== SCRAM_PLUS) {
    throw createPgError("channel-binding-unavailable");
  }
  const password = requirePassword(context);

  channel.send(encodeSaslInitialResponse(exchange.mechanism, exchange.createClientFirst()));
  const serverFirst = await expectMessage(channel, "authentication-sasl-continue");
  channel.send(encodeSaslResponse(await exchange.createClientFinal(serverFirst.data, password)));
  const serverFinal = await expectMessage(channel, "authentication-sasl-final");
  exchange.verifyServerFinal(serverFinal.data);
}

async function authenticateUser(context: LoginContext): Promise<void> {
  const { channel, target, certificate } = context;
  const request = await receiveLoginMessage(channel);
  if (target.requireChannelBinding && request.type !== "authentication-sasl") {
    throw createPgError("channel-binding-unavailable");
  }

  switch (request.type) {
    case "authentication-ok":
      return;
    case "authentication-sasl":
      await runScramExchange(context, request.mechanisms);
      break;
    case "authentication-md5":
      channel.send(
        encodePassword(hashMd5Password(target.user, requirePassword(context), request.salt)),
      );
      break;
    case "authentication-cleartext":
      if (!isVerified(getTrustBasis(target))) {
        throw createPgError("cleartext-needs-trust", { certificate: certificate.summary });
      }
      channel.send(encodePassword(requirePassword(context)));
      break;
    case "authentication-unsupported":
      throw createPgError("unsupported-authentication", {
        detail: `The server sent authentication request ${request.code}.`,
      });
    default:
      throw createProtocolError(`Expected an authentication request but received ${request.type}`);
  }
  await expectMessage(channel, "authentication-ok");
}

/** Sends the start-up message and resolves when the server is ready for a query. */
export async function logIn(context: LoginContext): Promise<void> {
  const { channel, target } = context;
  // PgBouncer refuses other start-up parameters. SQL_ASCII turns off the server's transcoding,
  // which fails on query text that comes from a database with another encoding.
  channel.send(
    encodeStartup({
      user: target.user,
      database: target.database,
      application_name: APPLICATION_NAME,
      client_encoding: "SQL_ASCII",
    }),
  );
  await authenticateUser(context);
  await expectMessage(channel, "ready-for-query");
}
