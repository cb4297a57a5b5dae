import notifee, {AuthorizationStatus} from '@notifee/react-native';
import escape from 'lodash/escape.js';
import {Platform} from 'react-native';
import {deviceText} from 'localization/device';

// Android reads a notification's words as HTML, and they may hold a table's name.
const asText = words => (Platform.OS === 'android' ? escape(words) : words);

/** The system asks for permission the first time, and remembers the answer. */
export async function showNotification({title, body}) {
  const {authorizationStatus} = await notifee.requestPermission();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'orders',
    name: deviceText.notificationChannel,
  });
  await notifee.displayNotification({
    title: asText(title),
    body: asText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
  });
}
