import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { type Services, useServices } from "@/shared/services";
import { showToast } from "@/shared/ui";

import { signInTestAccount, subscribeCurrentUser } from "./devActions";

const ACTIONS: Record<string, (services: Services) => Promise<void>> = {
  Subscriber: services => signInTestAccount(services, "subscriber"),
  "Free user": services => signInTestAccount(services, "free"),
  Upgrade: subscribeCurrentUser,
  "Sign out": services => services.auth.signOut(),
};

/** A strip above the app, so that it covers no control. */
export function DevPanel({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  return (
    <View style={styles.container}>
      <View testID="dev-panel" style={styles.strip}>
        <Text style={styles.title}>DEV</Text>
        {Object.entries(ACTIONS).map(([label, runAction]) => (
          <Pressable
            key={label}
            role="button"
            aria-label={`Dev: ${label}`}
            onPress={() => runAction(services).catch(error => showToast({ message: String(error), isError: true }))}
          >
            <Text style={styles.action}>{label}</Text>
          </Pressable>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: "#4338CA",
  },
  title: { color: "#C7D2FE", fontSize: 11, fontWeight: "700" },
  action: { color: "#FFFFFF", fontSize: 12, paddingVertical: 8, paddingHorizontal: 4 },
});
