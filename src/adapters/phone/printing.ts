import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printing } from '../printing';

const A4_SIZE = { width: 595, height: 842 };
// iOS takes its margins from this option, and Android from the HTML's @page rule.
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const printing: Printing = {
  async createPdf({ name, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE, margins: MARGINS });
    const printedFile = new File(uri);
    const bytes = await printedFile.bytes();
    printedFile.delete();
    return { name, mimeType: 'application/pdf', bytes };
  },
};
