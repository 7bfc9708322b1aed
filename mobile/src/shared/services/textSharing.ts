export interface TextSharing {
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareText(text: string): Promise<void>;
}
