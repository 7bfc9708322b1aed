import type { UserRecord } from "firebase-admin/auth";

/** Returns undefined when `user` is not linked to Apple. */
export function findAppleUserId(user: UserRecord): string | undefined {
  return user.providerData.find(({ providerId }) => providerId === "apple.com")?.uid;
}
