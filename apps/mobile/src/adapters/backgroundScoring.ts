export type ServiceNotification = { title: string; text: string };

export type BackgroundScoringAdapter = {
  /**
   * Keeps the app and its timers running on a locked Android phone, which allows this call only in the foreground.
   * It does nothing on iOS, where each watch message and button press wakes the app.
   */
  startService: (notification: ServiceNotification) => void;
  stopService: () => void;
  /** Requests about 30 s of background execution. One `endUploadTask` ends any number of these calls. */
  beginUploadTask: () => void;
  endUploadTask: () => void;
};
