import type { FoodCatalog } from "@steadyplate/food-catalog";
import type { ComponentType } from "react";

import type { Auth } from "./auth";
import type { CloudFunctions } from "./cloudFunctions";
import type { DeviceAuth, ScreenPrivacy } from "./deviceSecurity";
import type { FileSharing, Images, TemporaryFiles } from "./files";
import type { HealthStore } from "./healthStore";
import type { HomeWidget } from "./homeWidget";
import type { Notifications } from "./notifications";
import type { PhotoStore } from "./photoStore";
import type { StorageProvider } from "./storageProvider";
import type { SubscriptionSource } from "./subscriptionSource";
import type { AppLifecycle, Clock, CrashReporter, ExternalLinks, Haptics, IdGenerator, Network } from "./system";
import type { DateTimePickerProps, Dialogs, SystemAppearance } from "./systemUi";

/** Services that talk to a server. */
export interface RemoteServices {
  auth: Auth;
  cloudFunctions: CloudFunctions;
  crashReporter: CrashReporter;
  subscriptionSource: SubscriptionSource;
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
}

/** Services of iOS and Android. */
export interface DeviceServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: Dialogs;
  network: Network;
  notifications: Notifications;
  deviceAuth: DeviceAuth;
  fileSharing: FileSharing;
  healthStore: HealthStore;
  homeWidget: HomeWidget;
  photoStore: PhotoStore;
  screenPrivacy: ScreenPrivacy;
  temporaryFiles: TemporaryFiles;
  systemAppearance: SystemAppearance;
}

export type Services = RemoteServices & RuntimeServices & DeviceServices;
