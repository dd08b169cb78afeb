import { getDocumentAsync } from 'expo-document-picker';

/** Reads the file through the browser, which has no expo-file-system. */
export function createFakeFilePicker() {
  return {
    async pickFile({ maxBytes }) {
      const { canceled, assets } = await getDocumentAsync({ base64: false });
      if (canceled) return { status: 'cancelled' };

      const [{ file }] = assets;
      if (file.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', name: file.name, bytes: await file.arrayBuffer() };
    },
  };
}
