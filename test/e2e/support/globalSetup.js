import exportPreview from './exportPreview.js';

export default function exportUnminifiedPreview() {
  exportPreview({ isMinified: false });
}
