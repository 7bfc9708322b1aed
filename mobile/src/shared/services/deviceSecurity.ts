export type AuthenticationResult = "authenticated" | "cancelled" | "failed" | "noDeviceLock";

export interface DeviceAuth {
  /** Asks for biometrics, and for the passcode when they are unavailable or fail. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher until the returned function is called. Calls may overlap. */
  protectScreen(): () => void;
}
