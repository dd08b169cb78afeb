import { DEV_DIRECTORY, exportForWeb } from './exportForWeb.js';

export default function exportPreview() {
  exportForWeb(DEV_DIRECTORY, { isMinified: false });
}
