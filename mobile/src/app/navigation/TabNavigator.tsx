import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { t } from "@/shared/i18n";
import { Icon, useColors } from "@/shared/ui";

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { routeName: "index", title: t("common.tabs.today"), icon: "today" },
  { routeName: "food", title: t("common.tabs.food"), icon: "restaurant" },
  { routeName: "weight", title: t("common.tabs.weight"), icon: "analytics" },
  { routeName: "photos", title: t("common.tabs.photos"), icon: "images" },
  { routeName: "partners", title: t("common.tabs.partners"), icon: "people" },
] as const;

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.page },
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.page,
          borderTopWidth: 0,
          elevation: 0,
        },
      }}
    >
      {TABS.map(({ routeName, title, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? "accentText" : "secondaryText"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
