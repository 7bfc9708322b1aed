import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

const ALGORITHM = "aes-256-gcm";
const IV_BYTE_COUNT = 12;
const AUTH_TAG_BYTE_COUNT = 16;

/** Returns the base64 of the initialization vector, the ciphertext and the authentication tag. */
export function encryptToken(token: string, key: Buffer): string {
  const iv = randomBytes(IV_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([iv, cipher.update(token), cipher.final(), cipher.getAuthTag()]).toString("base64");
}

export function decryptToken(encryptedToken: string, key: Buffer): string {
  const bytes = Buffer.from(encryptedToken, "base64");
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_BYTE_COUNT));
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(IV_BYTE_COUNT, -AUTH_TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
