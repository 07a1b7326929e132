export interface TextSharing {
  /** Opens the share sheet. A browser that has none copies `text` to the clipboard instead. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
}
