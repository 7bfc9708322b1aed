import { createFoodCatalog } from "@steadyplate/food-catalog";

import { createFakeAppleSignIn, createFakeAuth } from "./fakes/createFakeAuth";
import { createFakeBilling } from "./fakes/createFakeBilling";
import { createFakeCloudFunctions } from "./fakes/createFakeCloudFunctions";
import { createFakeDocumentPicker } from "./fakes/createFakeDocumentPicker";
import { createFakeFileServices } from "./fakes/createFakeFileServices";
import { createFakeHealthStore } from "./fakes/createFakeHealthStore";
import { createFakeHomeWidget } from "./fakes/createFakeHomeWidget";
import { createFakeMealCamera } from "./fakes/createFakeMealCamera";
import { createFakeNotifications } from "./fakes/createFakeNotifications";
import { createFakeOpenFoodFacts } from "./fakes/createFakeOpenFoodFacts";
import { createFakePartnerServices } from "./fakes/createFakePartnerServices";
import { createFakeSubscriptionSource } from "./fakes/createFakeSubscriptionSource";
import { createFakeSyncDatabase } from "./fakes/createFakeSyncDatabase";
import { createMemoryStorageProvider } from "./fakes/createMemoryStorageProvider";
import { createFakeDeviceAuth, createFakeScreenPrivacy } from "./fakes/deviceSecurityFakes";
import { FakeDateTimePicker } from "./fakes/FakeDateTimePicker";
import {
  createCallRecorder,
  createFakeAppLifecycle,
  createFakeClock,
  createFakeDialogs,
  createFakeNetwork,
  createFakeRegion,
} from "./fakes/systemFakes";
import { FakeVideoEncoder, FakeVideoPlayer } from "./fakes/videoFakes";

const foodCatalog = createFoodCatalog();
let idCount = 0;

/** Imports no React Native module and no Jest API, so that Node tests and benchmarks can use it. */
export function createTestServices({
  userId = "user-1",
  isReturning = false,
  time = "2027-01-07T12:30",
  regionCode = "GB",
} = {}) {
  const network = createFakeNetwork();
  const clock = createFakeClock(time);
  return {
    appLifecycle: createFakeAppLifecycle(),
    auth: createFakeAuth(userId, isReturning),
    appleSignIn: createFakeAppleSignIn(),
    billing: createFakeBilling(),
    clock,
    cloudFunctions: createFakeCloudFunctions(network),
    crashReporter: createCallRecorder("reportError"),
    DateTimePicker: FakeDateTimePicker,
    dialogs: createFakeDialogs(),
    documentPicker: createFakeDocumentPicker(),
    externalLinks: createCallRecorder("openUrl", "openAppSettings"),
    foodCatalog,
    haptics: createCallRecorder("playSelection", "playSuccess"),
    healthStore: createFakeHealthStore(),
    homeWidget: createFakeHomeWidget(),
    MealCamera: createFakeMealCamera(),
    idGenerator: { createId: () => `id-${String(++idCount).padStart(8, "0")}` },
    notifications: createFakeNotifications(),
    openFoodFacts: createFakeOpenFoodFacts(network),
    operator: { name: "Test operator", contactEmail: "operator@example.com" },
    ...createFakePartnerServices(network),
    ...createFakeFileServices(),
    deviceAuth: createFakeDeviceAuth(),
    screenPrivacy: createFakeScreenPrivacy(),
    network,
    region: createFakeRegion({ regionCode }),
    serverClock: { fetchTimeMs: async () => clock.getTimeMs() },
    storageProvider: createMemoryStorageProvider(),
    subscriptionSource: createFakeSubscriptionSource(),
    syncDatabase: createFakeSyncDatabase(network),
    systemAppearance: createCallRecorder("setColorScheme"),
    VideoEncoder: FakeVideoEncoder,
    VideoPlayer: FakeVideoPlayer,
    viewCapture: { captureJpeg: async viewRef => btoa(`capture of ${viewRef.current.props.testID}`) },
  };
}
