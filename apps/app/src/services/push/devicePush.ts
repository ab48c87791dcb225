import { OpenedPush } from '@cloud-hr/contract/push';
import * as Notifications from 'expo-notifications';
import type { Push } from './push';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const devicePush: Push | null = {
  async obtainToken() {
    // Android 13 asks for permission only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Cloud HR',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? (await Notifications.getExpoPushTokenAsync()).data : null;
  },

  onOpened(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      const opened = OpenedPush.safeParse(response?.notification.request.content.data).data;
      if (!opened) return;
      Notifications.clearLastNotificationResponse();
      listener(opened);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
