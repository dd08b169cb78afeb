import { AppError } from '@kilomile/domain';
import { parseHistoryFile } from './parseHistoryFile.js';

/** Returns a refusal as data, because an error loses its class and `code` between threads. */
export default async function runParserTask({ bytes, options }) {
  try {
    const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return { history: await parseHistoryFile(buffer, options) };
  } catch (error) {
    if (error instanceof AppError) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}
