export const deviceText = {
  browser: system => (system ? `Browser on ${system}` : 'Browser'),
  notificationChannel: 'Order updates',
};
