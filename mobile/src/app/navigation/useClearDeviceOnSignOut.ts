import { useEffect } from "react";

import { useCurrentUser, useServices } from "@/shared/services";

/** An account task cannot do this when it stops, because it also stops when Android destroys the activity. */
export function useClearDeviceOnSignOut(): void {
  const { crashReporter, homeWidget, notifications } = useServices();
  const isSignedOut = useCurrentUser() === null;
  useEffect(() => {
    if (!isSignedOut) return;
    notifications.clearNotifications().catch(crashReporter.reportError);
    homeWidget.clearTimeline().catch(crashReporter.reportError);
  }, [isSignedOut, crashReporter, homeWidget, notifications]);
}
