export async function waitForReply(phone, sendMessage) {
  const response = phone.page.waitForResponse(/\/assistant\/(coach|nutrition)/);
  await sendMessage();
  await response;
  await phone.getControl('Writing a reply', 'progressbar').waitFor({ state: 'detached' });
}

export async function askQuestion(phone, text) {
  await phone.typeText('Message', text);
  await waitForReply(phone, () => phone.pressControl('Send'));
}

/** Opens the assistant of the current tab, and gives consent. */
export async function openChat(phone) {
  await phone.pressControl(/^Open (coach|nutrition assistant)$/);
  await phone.pressControl('Agree and continue');
}
