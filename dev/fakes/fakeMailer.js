export function createFakeMailer({ onSend } = {}) {
  const emails = [];

  return {
    emails,
    async send(email) {
      emails.push(email);
      onSend?.(email);
    },
    getLatestCode: (address) =>
      emails.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0],
  };
}
