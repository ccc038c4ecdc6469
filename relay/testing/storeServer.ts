import { generateKeyPairSync, verify, type KeyObject } from "node:crypto";
import { writeFileSync } from "node:fs";
import type { IncomingMessage } from "node:http";
import path from "node:path";
import { listen } from "../src/http/listen";
import { afterTest, makeFolder } from "./cleanUp";
import { sendJson, type ModelAnswer } from "./modelServer";

type Answer = (
  url: string,
  request: IncomingMessage,
) => ModelAnswer | Promise<ModelAnswer>;

// Starts a mock store, and gives a fetch that delivers every address to it on loopback.
export async function startStoreServer(answer: Answer): Promise<typeof fetch> {
  const server = await listen(
    async (request, response) =>
      sendJson(
        response,
        await answer(decodeURIComponent(request.url!.slice(1)), request),
      ),
    "127.0.0.1",
    0,
  );
  afterTest(() => server.stop(0));
  return (url, init) =>
    fetch(`${server.url}/${encodeURIComponent(String(url))}`, init);
}

// Makes a key pair of the kind that Apple uses.
export function makeEcKeys() {
  return generateKeyPairSync("ec", { namedCurve: "P-256" });
}

// Writes a key as PEM.
export function toPem(key: KeyObject): string {
  return key
    .export({ type: key.type === "private" ? "pkcs8" : "spki", format: "pem" })
    .toString();
}

// Writes a file for the current test, and gives its path.
export function writeTestFile(content: string | Buffer): string {
  const file = path.join(makeFolder(), "file");
  writeFileSync(file, content);
  return file;
}

// Gives the claims of a JWT, or null if the key did not sign it.
export function readJwt(
  jwt: string,
  key: KeyObject,
): Record<string, unknown> | null {
  const [header, claims = "", signature = ""] = jwt.split(".");
  const isSigned = verify(
    "sha256",
    Buffer.from(`${header}.${claims}`),
    { key, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  );
  return isSigned
    ? JSON.parse(Buffer.from(claims, "base64url").toString())
    : null;
}
