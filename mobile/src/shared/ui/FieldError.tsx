import type { ReactNode } from "react";

import { Text } from "./Text";

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" color="error">
      {message}
    </Text>
  );
}
