import type { Printing } from '../printing';

// In a browser expo-print ignores the HTML and prints the open page.
export const printing: Printing = {
  createPdf: (document) => document.downloadPdf(),
};
