import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { t } from "@/shared/i18n";
import { useServices } from "@/shared/services";
import { Button, EmptyState, Screen } from "@/shared/ui";

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <EmptyState icon="construct-outline" title={t("common.crash.title")} message={t("common.crash.message")}>
        <Button label={t("common.retry")} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={error => crashReporter.reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}
