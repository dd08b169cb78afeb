import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const filePicker = {
  /**
   * Resolves to `{ status: 'picked', name, bytes }` with an ArrayBuffer, or to the status
   * 'cancelled' or 'tooLarge'. It offers every type, because phones know none for FIT or TCX.
   */
  async pickFile({ maxBytes }) {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (canceled) return { status: 'cancelled' };

    const cachedCopy = new File(assets[0].uri);
    try {
      if (cachedCopy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', name: assets[0].name, bytes: await cachedCopy.arrayBuffer() };
    } finally {
      cachedCopy.delete();
    }
  },
};
