import type { ReactNode } from "react";

import { LegalScreen } from "@/widgets/about";

export default function TermsRoute(): ReactNode {
  return <LegalScreen documentName="terms" />;
}
