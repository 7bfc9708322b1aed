import { type ReactNode, useState } from "react";

import { useServices } from "@/shared/services";

import { useSentCode } from "../model/useSentCode";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { WelcomeStep } from "./WelcomeStep";

export function SignInScreen(): ReactNode {
  const { idGenerator } = useServices();
  const [sentCode, setSentCode] = useSentCode();
  const [requestId] = useState(() => sentCode?.requestId ?? idGenerator.createId());
  const [isEmailChosen, setIsEmailChosen] = useState(sentCode !== null);
  const [email, setEmail] = useState(sentCode?.email ?? "");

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
