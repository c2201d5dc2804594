export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'unasked';
  /** False where Android may deliver a reminder late. */
  exactAlarms: boolean;
}

export interface ScheduledNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string;
  firesAt: number;
  title: string;
  body: string;
  silent: boolean;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

export interface NotificationService {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<NotificationAccess>;
  openPermissionSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  showNow(notification: Omit<ScheduledNotification, 'firesAt'>): Promise<void>;
  /** Cancels a pending notification. One already shown stays. */
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Removes pending and shown notifications alike. */
  cancelAll(): Promise<void>;
}
