/** In-process events by topic. A payload with a `title` and a `body` also goes to `show`. */
export function createNotifier(show) {
  const subscriptions = new Set();
  return {
    notify(topic, payload) {
      if (payload?.title && payload.body) {
        show({title: payload.title, body: payload.body});
      }
      [...subscriptions]
        .filter(subscription => subscription.topic === topic)
        .forEach(({handler}) => handler(payload));
    },

    /** Returns a function that ends the subscription. */
    subscribe(topic, handler) {
      const subscription = {topic, handler};
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
}
