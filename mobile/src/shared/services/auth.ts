import type { Unsubscribe } from "../lib/subscriptions";

export interface AuthUser {
  id: string;
  email: string | null;
}

/** A method that needs the network rejects with `ConnectionError` without it. */
export interface Auth {
  /** Returns the last signed-in user at once, also offline. */
  getCurrentUser(): AuthUser | null;
  subscribe(listener: () => void): Unsubscribe;
  getIdToken(): Promise<string | null>;
  signInWithCustomToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
}
