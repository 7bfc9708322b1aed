import { type ReactNode, useState } from "react";

import { useRequestId } from "@/shared/services";

import type { SentCode } from "../model/useRequestCode";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { WelcomeStep } from "./WelcomeStep";

export function SignInScreen(): ReactNode {
  const requestId = useRequestId();
  const [isEmailChosen, setIsEmailChosen] = useState(false);
  const [email, setEmail] = useState("");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  if (sentCode)
    return (
      <CodeStep
        key={sentCode.resendAllowedAt}
        sentCode={sentCode}
        onSent={setSentCode}
        onBack={() => setSentCode(null)}
      />
    );
  if (isEmailChosen)
    return (
      <EmailStep
        email={email}
        requestId={requestId}
        onChangeEmail={setEmail}
        onSent={setSentCode}
        onBack={() => setIsEmailChosen(false)}
      />
    );
  return <WelcomeStep onChooseEmail={() => setIsEmailChosen(true)} />;
}
