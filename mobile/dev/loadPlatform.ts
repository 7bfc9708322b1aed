/* eslint-disable @typescript-eslint/no-require-imports -- Native modules throw on import in a browser. */
import { Platform } from "react-native";

export function loadPlatform(): typeof import("./phonePlatform") {
  if (Platform.OS !== "web") return require("./phonePlatform");
  return require("./browser/browserPlatform") as typeof import("./browser/browserPlatform");
}
