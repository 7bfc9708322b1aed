import type { CalendarDate } from "../lib/calendarDate";

/** Formatted text. An absent part is an empty string, because iOS stores the content in UserDefaults, which has no null. */
export interface WidgetContent {
  title: string;
  /** The day's weight, or a prompt when `unit` is empty. */
  headline: string;
  unit: string;
  trend: string;
  streak: string;
  status: string;
  /** Selects the colour of `status`. */
  isOnPace: boolean;
  /** The pace and arrival, which only a wide widget shows. */
  forecast: string;
}

export interface WidgetEntry {
  /** The entry is shown from the start of this date until the next entry. */
  date: CalendarDate;
  content: WidgetContent;
}

/** The Home Screen and Lock Screen widgets. A tap opens the weigh-in pad. */
export interface HomeWidget {
  /** `entries` is in ascending date order. */
  setTimeline(entries: WidgetEntry[]): Promise<void>;
  /** Replaces the stored timeline with a prompt to sign in. */
  clearTimeline(): Promise<void>;
}
