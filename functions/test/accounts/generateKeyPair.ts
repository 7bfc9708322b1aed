import { generateKeyPairSync } from "node:crypto";

/** Returns a P-256 key pair in PEM, the format of Apple's .p8 keys. */
export function generateKeyPair() {
  return generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
}
