/** Opens the Profile tab and presses the row whose name starts with `title`. */
export async function openProfileRow(phone, title) {
  await phone.openTab('Profile');
  await phone.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}
