export function createFakeMailer({ onSend } = {}) {
  const messages = [];

  return {
    messages,
    getLatestCode: () =>
      messages.map(({ subject }) => subject.match(/^\d{6}/)?.[0]).findLast(Boolean) ?? null,
    async sendMail(message) {
      messages.push(message);
      onSend?.(message);
    },
  };
}
