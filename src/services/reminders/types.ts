export interface ReminderNotification {
  notificationId: string;
  wishId: string;
  /** An ISO time in the future. */
  fireAt: string;
  title: string;
  body: string;
}

export interface Notifications {
  supported: boolean;
  requestPermission(): Promise<boolean>;
  isPermitted(): Promise<boolean>;
  /** On Android this is the library's own list, which a forced stop leaves without its alarms. */
  pendingIds(): Promise<string[]>;
  /** Replaces a pending notification of the same id. Rejects a time that has passed. */
  schedule(reminder: ReminderNotification): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Reports each tap exactly once, even one from before the call. Returns an unsubscribe function. */
  onOpen(listener: (wishId: string) => void): () => void;
}
