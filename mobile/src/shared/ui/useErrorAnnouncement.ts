import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Reads `message` aloud on iOS, which has no live regions. */
export function useErrorAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
