import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { FileContent, Files } from '../files';

/** Android 11 and later refuse the storage root, where the picker would open, and the Download directory. */
const DOCUMENTS_URI = 'content://com.android.externalstorage.documents/document/primary%3ADocuments';

function writeCacheFile({ name, bytes }: FileContent): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

async function openShareSheet(file: FileContent, saveToFiles: boolean): Promise<boolean> {
  const url = writeCacheFile(file);
  const { success } = await Share.open({ url, type: file.mimeType, saveToFiles, failOnCancel: false });
  return success;
}

async function saveToPickedDirectory({ name, mimeType, bytes }: FileContent): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync(DOCUMENTS_URI);
  directory.createFile(name, mimeType).write(bytes);
  return true;
}

// Both pickers reject when the user closes them: react-native-share on iOS, expo-file-system on Android.
const CANCELLATION_CODES: unknown[] = ['CANCELLED', 'ERR_PICKER_CANCELLED'];

export const files: Files = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets?.[0]) return null;
    const { uri, name, size, mimeType = 'application/octet-stream' } = assets[0];
    return { name, sizeBytes: size ?? null, formPart: { uri, name, type: mimeType } };
  },

  async saveFile(file) {
    try {
      const isSaved = await (Platform.OS === 'ios'
        ? openShareSheet(file, true)
        : saveToPickedDirectory(file));
      return isSaved ? 'saved' : 'cancelled';
    } catch (error) {
      if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
        return 'cancelled';
      throw error;
    }
  },

  shareFile: async (file) => ((await openShareSheet(file, false)) ? 'shared' : 'cancelled'),
};
