import type { FileContent } from './files';

export interface PrintableDocument {
  name: string;
  html: string;
  /** Fetches the server's PDF of the same content, for a platform that cannot print HTML to a file. */
  downloadPdf(): Promise<FileContent>;
}

export interface Printing {
  /** Resolves to a value for the `files` adapter's saveFile or shareFile. */
  createPdf(document: PrintableDocument): Promise<FileContent>;
}
