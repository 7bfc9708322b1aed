import type { Unsubscribe } from "../lib/subscriptions";

export interface AuthUser {
  id: string;
  email: string | null;
  isLinkedToApple: boolean;
  /** Whether the account was in use before its latest sign-in. */
  isReturning: boolean;
}

export interface AppleAuthorization {
  idToken: string;
  /** The `nonce` claim of `idToken` is the SHA-256 hash of this value. */
  rawNonce: string;
  /** Single-use, and valid for five minutes. */
  authorizationCode: string;
}

export interface AppleSignIn {
  /** Resolves with null when the user cancels. */
  requestAuthorization(): Promise<AppleAuthorization | null>;
}

/** A credential belongs to another account than the signed-in one. */
export class AccountMismatchError extends Error {
  override name = "AccountMismatchError";
}

/** A method that needs the network rejects with `ConnectionError` without it. */
export interface Auth {
  /** Returns the last signed-in user at once, also offline. */
  getCurrentUser(): AuthUser | null;
  subscribe(listener: () => void): Unsubscribe;
  getIdToken(): Promise<string | null>;
  /** With `isFirstSignIn`, the user is not returning, whatever the age of the account. */
  signInWithCustomToken(customToken: string, options?: { isFirstSignIn?: boolean }): Promise<void>;
  signInWithApple(authorization: AppleAuthorization): Promise<void>;
  /** Renews the current user's sign-in time. Rejects with `AccountMismatchError` for another Apple account. */
  reauthenticateWithApple(authorization: AppleAuthorization): Promise<void>;
  signOut(): Promise<void>;
}
