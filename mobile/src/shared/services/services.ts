import type { FoodCatalog } from "@steadyplate/food-catalog";
import type { ComponentType } from "react";

import type { AppleSignIn, Auth } from "./auth";
import type { BackgroundTasks } from "./backgroundTasks";
import type { Billing } from "./billing";
import type { CloudFunctions } from "./cloudFunctions";
import type { DeviceAuth, ScreenPrivacy } from "./deviceSecurity";
import type { DocumentPicker } from "./documentPicker";
import type { FileSharing, Images, TemporaryFiles, ViewCapture } from "./files";
import type { HealthStore } from "./healthStore";
import type { HomeWidget } from "./homeWidget";
import type { MealCameraProps } from "./mealCamera";
import type { Notifications } from "./notifications";
import type { OpenFoodFacts } from "./openFoodFacts";
import type { PartnerDatabase } from "./partnerDatabase";
import type { PhotoStore } from "./photoStore";
import type { ServerClock } from "./serverClock";
import type { StorageProvider } from "./storageProvider";
import type { SubscriptionSource } from "./subscriptionSource";
import type { SyncDatabase } from "./syncDatabase";
import type {
  AppLifecycle,
  Clock,
  CrashReporter,
  ExternalLinks,
  Haptics,
  IdGenerator,
  Network,
  Region,
} from "./system";
import type { DateTimePickerProps, Dialogs, SystemAppearance } from "./systemUi";
import type { TextSharing } from "./textSharing";
import type { VideoEncoderProps, VideoPlayerProps } from "./video";

/** Services that talk to a server. */
export interface RemoteServices {
  auth: Auth;
  cloudFunctions: CloudFunctions;
  crashReporter: CrashReporter;
  openFoodFacts: OpenFoodFacts;
  partnerDatabase: PartnerDatabase;
  serverClock: ServerClock;
  subscriptionSource: SubscriptionSource;
  syncDatabase: SyncDatabase;
}

/** Services of the Expo runtime. */
export interface RuntimeServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  externalLinks: ExternalLinks;
  foodCatalog: FoodCatalog;
  haptics: Haptics;
  idGenerator: IdGenerator;
  images: Images;
  storageProvider: StorageProvider;
  VideoEncoder: ComponentType<VideoEncoderProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  viewCapture: ViewCapture;
}

/** Services of iOS and Android. */
export interface DeviceServices {
  backgroundTasks: BackgroundTasks;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  network: Network;
  notifications: Notifications;
  deviceAuth: DeviceAuth;
  fileSharing: FileSharing;
  healthStore: HealthStore;
  homeWidget: HomeWidget;
  MealCamera: ComponentType<MealCameraProps>;
  photoStore: PhotoStore;
  region: Region;
  screenPrivacy: ScreenPrivacy;
  temporaryFiles: TemporaryFiles;
  textSharing: TextSharing;
  systemAppearance: SystemAppearance;
}

/** Services that need a developer account with Apple or Google. */
interface VendorServices {
  appleSignIn: AppleSignIn;
  billing: Billing;
  /** The holder of those accounts. */
  operator: { name: string; contactEmail: string };
}

export type Services = RemoteServices & RuntimeServices & DeviceServices & VendorServices;
