import { type ReactNode, useEffect, useState } from "react";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button } from "@/shared/ui";

interface ResendButtonProps {
  resendAllowedAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({ resendAllowedAt, ...buttonProps }: ResendButtonProps): ReactNode {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);
  useEffect(() => {
    const intervalId = setInterval(() => setTimeMs(clock.getTimeMs()), 1000);
    return () => clearInterval(intervalId);
  }, [clock]);

  const seconds = Math.ceil((resendAllowedAt - timeMs) / 1000);
  const label = seconds > 0 ? t("signIn.code.resendCountdown", { seconds }) : t("signIn.code.resend");
  return <Button variant="link" label={label} isDisabled={seconds > 0} {...buttonProps} />;
}
