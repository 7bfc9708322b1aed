import { type ConfigPlugin, withMainActivity } from "expo/config-plugins.js";

const ON_CREATE_DECLARATION = "  override fun onCreate(savedInstanceState: Bundle?) {";

function createKotlinSource(url: string): string {
  return `  private fun redirectHealthIntent(intent: android.content.Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = android.content.Intent.ACTION_VIEW
      intent.data = android.net.Uri.parse("${url}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    redirectHealthIntent(intent)
    super.onNewIntent(intent)
  }

${ON_CREATE_DECLARATION}
    redirectHealthIntent(intent)`;
}

/** Turns Health Connect's privacy policy intents into a link to `url`. React Native reports only ACTION_VIEW intents. */
const withHealthPrivacyLink: ConfigPlugin<{ url: string }> = (config, { url }) =>
  withMainActivity(config, activityConfig => {
    const { contents } = activityConfig.modResults;
    if (contents.includes("redirectHealthIntent")) return activityConfig;
    if (!contents.includes(ON_CREATE_DECLARATION)) throw new Error(`MainActivity has no "${ON_CREATE_DECLARATION}"`);
    activityConfig.modResults.contents = contents.replace(ON_CREATE_DECLARATION, createKotlinSource(url));
    return activityConfig;
  });

export default withHealthPrivacyLink;
