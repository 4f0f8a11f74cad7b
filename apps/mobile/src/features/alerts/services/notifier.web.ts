import type { Notifier } from './notifier.types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

const shown = new Set<Notification>();
let tapped: Parameters<Notifier['onTap']>[0] | undefined;

export const notifier: Notifier = {
  // Safari on iPhones has no Notification.
  permission: async () =>
    'Notification' in window ? PERMISSIONS[Notification.permission] : 'blocked',
  askPermission: async () => void (await Notification.requestPermission()),
  async show(notice) {
    const notification = new Notification(notice.title, { body: notice.body, tag: notice.id });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapped?.(notice);
    };
  },
  onTap(handler) {
    tapped = handler;
    return () => void (tapped = undefined);
  },
  dismissAll: async () => shown.forEach((notification) => notification.close()),
};
