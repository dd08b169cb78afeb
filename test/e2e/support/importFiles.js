import { openProfileRow } from './profileRows.js';

export async function openImportScreen(phone) {
  await openProfileRow(phone, 'Your data');
  await phone.page.getByRole('button', { name: /^Import history/ }).click();
}

/** Answers the browser's file dialog with `content`, a string or a Buffer. */
export async function chooseFile(phone, name, content) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressControl('Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
