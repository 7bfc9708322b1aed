export interface AppleGrant {
  appleUserId: string;
  /** Removes Steadyplate from the apps that use this Apple Account. */
  revokeToken(): Promise<void>;
}

export interface AppleSignInAdapters {
  /** Returns null when Apple refuses `authorizationCode` as expired or already used. */
  exchangeAppleCode(authorizationCode: string): Promise<AppleGrant | null>;
}
