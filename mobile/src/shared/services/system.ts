import type { CalendarDate } from "../lib/calendarDate";
import type { Unsubscribe } from "../lib/subscriptions";

export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  getCurrentDate(): CalendarDate;
  /** The IANA name of the phone's time zone. */
  getTimeZone(): string;
}

export interface Region {
  /** The ISO 3166 code of the phone's region setting, such as "GB", or null when it has none. */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
}

export type LifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Network {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface IdGenerator {
  createId(): string;
}

export interface ExternalLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface CrashReporter {
  /** Never throws. */
  reportError(error: unknown): void;
}
