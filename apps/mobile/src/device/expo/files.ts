import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { CameraPermissionError, type FilesAdapter, type LocalFile } from '../files';

const MIME_TYPES = {
  pdf: ['application/pdf'],
  // Some Android providers label a workbook as octet-stream.
  xlsx: ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'application/octet-stream'],
};

// These options make the picker convert HEIC to JPEG, which every browser can show.
const IMAGE_OPTIONS: ImagePickerOptions = {
  quality: 0.8,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function describeFile(uri: string, name: string): LocalFile {
  return { uri, name, sizeBytes: new File(uri).size ?? 0 };
}

/** Each file has its own directory, so that a download with the same name cannot replace a file that is being viewed. */
function allocateCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, randomUUID());
  directory.create();
  return new File(directory, name);
}

async function pickDocument(source: 'pdf' | 'xlsx'): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: MIME_TYPES[source], copyToCacheDirectory: true });
  return assets?.[0] ? describeFile(assets[0].uri, assets[0].name) : null;
}

async function pickImage(source: 'photo' | 'camera'): Promise<LocalFile | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new CameraPermissionError('camera permission is not granted');
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker(IMAGE_OPTIONS);
  return assets?.[0] ? describeFile(assets[0].uri, 'Photo') : null;
}

function shareFile({ uri, name }: LocalFile, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType, dialogTitle: name });
}

export const files: FilesAdapter = {
  pickFile: (source) => (source === 'pdf' || source === 'xlsx' ? pickDocument(source) : pickImage(source)),

  async createFile(name, base64) {
    const file = allocateCacheFile(name);
    await file.write(base64, { encoding: 'base64' });
    return describeFile(file.uri, name);
  },

  uploadFile: ({ uri, sizeBytes }, url, onProgress) =>
    new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'application/octet-stream' },
      sessionType: 'foreground',
      onProgress: ({ bytesSent }) => onProgress?.(bytesSent / sizeBytes),
    }),

  async downloadFile(url, name) {
    const file = allocateCacheFile(name);
    try {
      await File.downloadFileAsync(url, file);
    } catch (error) {
      // Android can leave a partial file.
      file.parentDirectory.delete();
      throw error;
    }
    return describeFile(file.uri, name);
  },

  hashFile: ({ uri }) => new File(uri).digest('SHA-256'),

  // An Android phone may have no viewer for the type.
  previewFile: (file, mimeType) =>
    new File(file.uri).preview({ title: file.name, mimeType }).catch(() => shareFile(file, mimeType)),

  shareFile,
};
