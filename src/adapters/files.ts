export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  /** The value to append to a FormData. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  saveFile(file: FileContent): Promise<'saved' | 'cancelled'>;
  /** Opens the share sheet. A browser that cannot share the file downloads it instead. */
  shareFile(file: FileContent): Promise<'shared' | 'saved' | 'cancelled'>;
}
