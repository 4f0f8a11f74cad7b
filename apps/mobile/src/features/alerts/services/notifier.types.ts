export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface Notice {
  id: string;
  title: string;
  body: string;
  meterId: string;
}

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  askPermission(): Promise<void>;
  /** Absent where an app cannot open the system's settings. */
  openSettings?: () => Promise<void>;
  show(notice: Notice): Promise<void>;
  /** Also reports the tap that started the app. Returns the function that stops it. */
  onTap(handler: (notice: Pick<Notice, 'id' | 'meterId'>) => void): () => void;
  dismissAll(): Promise<void>;
}
