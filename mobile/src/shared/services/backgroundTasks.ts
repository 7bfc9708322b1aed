/** Tasks that the system runs at times of its own choosing while the app is closed. */
export interface BackgroundTasks {
  /** Must be called while the bundle loads, because a background launch renders no component. */
  defineTask(taskName: string, runTask: () => Promise<void>): void;
  /** The registration persists across launches. Setting the current value again has no effect. */
  setTaskRegistered(taskName: string, isRegistered: boolean): Promise<void>;
}
