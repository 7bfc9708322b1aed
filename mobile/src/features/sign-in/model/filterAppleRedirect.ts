import { APPLE_SIGN_IN_RETURN_URL } from "@steadyplate/contracts/appleSignIn";

/**
 * On Android, Apple's redirect reaches the router as well as the waiting auth session.
 * Returns null for it, which keeps the current screen, or the start route when it launched the app.
 */
export function filterAppleRedirect({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(APPLE_SIGN_IN_RETURN_URL)) return path;
  return initial ? "/" : null;
}
