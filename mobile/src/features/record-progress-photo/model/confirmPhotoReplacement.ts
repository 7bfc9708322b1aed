import { formatDayLabel, t } from "@/shared/i18n";
import type { CalendarDate } from "@/shared/lib/calendarDate";
import type { Services } from "@/shared/services";

export function confirmPhotoReplacement({ clock, dialogs }: Services, date: CalendarDate): Promise<boolean> {
  return dialogs.requestConfirmation({
    title: t("photos.checkIn.replaceTitle"),
    message: t("photos.checkIn.replaceMessage", { date: formatDayLabel(date, clock.getCurrentDate()) }),
    confirmLabel: t("photos.checkIn.replace"),
    isDestructive: true,
  });
}
