import concurrently from "concurrently";

import { FIREBASE_OPTIONS, OFFLINE_ENVIRONMENT } from "./localEnvironment";

console.log(`
Steadyplate is starting. It is ready when the emulators report "All emulators ready".

  Browser preview   http://localhost:8081
  Phone             open the development build on the same network and select this server
  Sign in           tap Subscriber or Free user in the DEV strip, or enter any email
                    address and read its code here, after [smtp]
  Stop              Ctrl-C
`);

const { result } = concurrently(
  [
    { name: "firebase", command: `firebase emulators:start ${FIREBASE_OPTIONS}` },
    { name: "smtp", command: "tsx functions/dev/smtp/main.ts" },
    { name: "products", command: "tsx mobile/dev/open-food-facts/main.ts" },
    // Expo keeps the terminal, for its QR code and keyboard commands.
    { name: "expo", command: "expo start dev --dev-client --scheme steadyplate --port 8081", cwd: "mobile", raw: true },
  ].map(command => ({ ...command, env: OFFLINE_ENVIRONMENT })),
  { killOthersOn: ["success", "failure"], killSignal: "SIGINT", successCondition: "first" },
);
result.catch(() => (process.exitCode = 1));
