export function createFakePushSender() {
  const pushes = [];

  return {
    pushes,
    async send(token, payload) {
      pushes.push({ token, payload });
      return { isTokenDead: false };
    },
  };
}
