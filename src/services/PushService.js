/**
 * Push, behind the app's own interface: `register()` and `onMessage(handler)`. This local version
 * has no vendor. It keeps its messages in memory, and `deliver` fires the handlers on demand.
 */
const handlers = new Set();
let delivered = [];

export const PushService = {
  async register() {
    delivered = [];
  },

  /** Returns the function that removes the handler. */
  onMessage(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  deliver(message) {
    if (delivered.some(({ id }) => id === message.id)) return;
    delivered = [...delivered.slice(-99), message];
    handlers.forEach((handler) => handler(message));
  },
};
