import type { ReactNode } from "react";

import { Text } from "./Text";
import { useErrorAnnouncement } from "./useErrorAnnouncement";

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useErrorAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" color="error">
      {message}
    </Text>
  );
}
