import type { AccountTask } from "@/shared/account";
import { t } from "@/shared/i18n";
import { showToast } from "@/shared/ui";

import { startWriteQueue } from "./startWriteQueue";

export const startPartnerPublishing: AccountTask = (stores, services) =>
  startWriteQueue(stores, services, () => showToast({ message: t("partners.queue.refusedToast"), isError: true }));
