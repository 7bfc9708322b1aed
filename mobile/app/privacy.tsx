import type { ReactNode } from "react";

import { LegalScreen } from "@/widgets/about";

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen documentName="privacy" />;
}
