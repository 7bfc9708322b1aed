import type { ReactNode } from "react";

import { t } from "@/shared/i18n";
import type { HealthStore } from "@/shared/services/healthStore";
import { Notice } from "@/shared/ui";

import { FILL_DAY_COUNT } from "../model/fillMissedDays";
import type { HealthNoticeKind } from "../model/useHealthSync";

interface HealthNoticeProps {
  provider: HealthStore["provider"];
  noticeKind: HealthNoticeKind;
  onOpenSettings: () => void;
  onRetry: () => void;
}

export function HealthNotice({ provider, noticeKind, onOpenSettings, onRetry }: HealthNoticeProps): ReactNode {
  const name = t(`health.names.${provider}`);
  const openAction = { label: t("health.open", { name }), onPress: onOpenSettings };
  switch (noticeKind) {
    case "denied":
      return <Notice message={t(`health.denied.${provider}`)} action={openAction} />;
    case "unavailable":
      return <Notice message={t("health.unavailable", { name })} />;
    case "updateRequired":
      return (
        <Notice
          message={t("health.updateRequired", { name })}
          action={{ label: t("health.install", { name }), onPress: onOpenSettings }}
        />
      );
    case "noOtherSamples":
      return <Notice message={t("health.noOtherSamples", { name, dayCount: FILL_DAY_COUNT })} action={openAction} />;
    case "failed":
      return <Notice isError message={t("health.failed")} action={{ label: t("common.retry"), onPress: onRetry }} />;
  }
}
