import { AppState } from "react-native";

import type { AppLifecycle, LifecycleState } from "../services/system";

function toLifecycleState(status: string | null | undefined): LifecycleState {
  return status === "active" || status === "background" ? status : "inactive";
}

export const nativeAppLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe: listener => {
    const subscription = AppState.addEventListener("change", status => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
};
