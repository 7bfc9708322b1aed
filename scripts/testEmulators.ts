import { execSync } from "node:child_process";

import { FIREBASE_OPTIONS, OFFLINE_ENVIRONMENT } from "./localEnvironment";

execSync(`firebase emulators:exec ${FIREBASE_OPTIONS} "jest --selectProjects emulators --maxWorkers 2"`, {
  env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  stdio: "inherit",
});
