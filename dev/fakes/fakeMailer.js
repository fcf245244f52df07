export function createFakeMailer() {
  const emails = [];

  return {
    emails,
    onSend: null,
    async send(email) {
      emails.push(email);
      this.onSend?.(email);
    },
    getLatestCode: (address) =>
      emails.findLast(({ to }) => to === address)?.text.match(/\b\d{6}\b/)?.[0],
  };
}
