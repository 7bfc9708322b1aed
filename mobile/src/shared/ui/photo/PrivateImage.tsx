import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { t } from "../../i18n";
import { Icon } from "../Icon";

/** Fills its parent with an image that is kept out of the memory cache and the disk cache. */
export function PrivateImage({ uri }: { uri: string }): ReactNode {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (failedUri === uri) {
    return (
      <View accessible role="img" aria-label={t("photos.unreadable")} style={styles.failure}>
        <Icon name="alert-circle-outline" size={32} color="onDark" />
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

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: "none" },
  failure: { flex: 1, alignItems: "center", justifyContent: "center" },
});
