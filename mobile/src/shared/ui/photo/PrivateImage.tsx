import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { createStyleSheetHook } from "../theme/colorSchemeContext";
import { spacing } from "../theme/measures";

/** Fills its parent with an image that is kept out of the memory cache and the disk cache. */
export function PrivateImage({ uri }: { uri: string }): ReactNode {
  const styles = useStyleSheet();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) {
    return (
      <View accessible role="img" aria-label={t("photos.unreadable")} style={styles.failure}>
        <Icon name="alert-circle-outline" size={28} color="secondaryText" />
        <Text variant="caption" color="secondaryText" align="center" maxFontSizeMultiplier={1.4}>
          {t("photos.unreadableCaption")}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <Image
        testID="private-image"
        source={{ uri }}
        recyclingKey={uri}
        cachePolicy="none"
        contentFit="fill"
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyleSheet = createStyleSheetHook(colors => ({
  container: { flex: 1, pointerEvents: "none" },
  failure: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
}));
