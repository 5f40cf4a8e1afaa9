import { Problem } from '@demilune/core/problems';

/** A network on which nothing travels until the simulation says which message, and with what fate. */
export function createNetwork(server, tally) {
  const messages = [];

  function post(request, { resolve, reject }) {
    const drop = () => reject(new Problem('offline'));
    messages.push({
      drop,
      // The copy has no one waiting for it, and may reach the server long after later requests.
      repeat: () => post(request, { resolve() {}, reject() {} }),
      deliver: () =>
        server(request).then(
          (page) => messages.push({ drop, deliver: () => resolve(page) }),
          reject,
        ),
    });
  }

  return {
    send: (request) => new Promise((resolve, reject) => post(request, { resolve, reject })),

    carry({ pick, isDropped, isRepeated }) {
      if (messages.length === 0) return;
      const place = pick % messages.length;
      const [message] = messages.splice(place, 1);
      if (place > 0) tally('messages reordered');
      if (isRepeated && message.repeat) {
        tally('requests repeated');
        message.repeat();
      }
      tally(isDropped ? 'messages dropped' : 'messages delivered');
      if (isDropped) message.drop();
      else message.deliver();
    },

    isQuiet: () => messages.length === 0,
  };
}
