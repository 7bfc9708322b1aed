import Constants from "expo-constants";

/** The computer that runs `npm run dev`, as the phone or the browser reaches it. */
export const DEV_HOST = Constants.expoConfig?.hostUri?.split(":")[0] ?? "127.0.0.1";
