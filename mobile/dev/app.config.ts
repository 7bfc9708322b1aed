import { type ConfigContext, type ExpoConfig, getConfig } from "expo/config";

/** Native settings are omitted: they come from the development build, which is made from the parent project. */
export default function createDevConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle } = getConfig(`${projectRoot}/..`, { skipPlugins: true }).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ["ios", "android", "web"],
    web: { output: "single" },
  };
}
