import { getDocumentAsync } from 'expo-document-picker';

import type { FileContent, Files } from '../files';
import { canShare, openShareSheet } from './openShareSheet';

// Safari starts reading the object URL only after the user confirms the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

const toBrowserFile = ({ name, mimeType, bytes }: FileContent) => new File([bytes], name, { type: mimeType });

async function saveFile(file: FileContent): Promise<'saved'> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(toBrowserFile(file));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return 'saved';
}

export const files: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, formPart: file } : null;
  },

  saveFile,

  shareFile(file) {
    const data = { files: [toBrowserFile(file)] };
    return canShare(data) ? openShareSheet(data) : saveFile(file);
  },
};
