export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

/** The picker is open while it is mounted. It calls `onClose` after `onSelect`, and on cancellation. */
export interface DateTimePickerProps {
  mode: "date" | "time";
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onClose: () => void;
}

export interface SystemAppearance {
  /** Sets the scheme of native controls, such as the keyboard and dialogs. */
  setColorScheme(scheme: "system" | "dark" | "light"): void;
}
