import * as Notifications from 'expo-notifications';
import { toast } from '@/lib/toast';

const CHANNEL = 'notices';

export async function prepareAlerts(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Android asks for permission only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Notices',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

export async function showAlert(text: string): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return toast.info(text);
  await Notifications.scheduleNotificationAsync({
    content: { body: text },
    trigger: { channelId: CHANNEL },
  });
}
