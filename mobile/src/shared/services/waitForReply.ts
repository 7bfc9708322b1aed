import { ConnectionError } from "./errors";

const DEFAULT_TIMEOUT_MS = 30_000;

/** Rejects with `ConnectionError` after `timeoutMs`. It cannot cancel `request`, which may still take effect. */
export function waitForReply<Reply>(request: Promise<Reply>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<Reply> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => reject(new ConnectionError(`No reply within ${timeoutMs} ms`)), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
