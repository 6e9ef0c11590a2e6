import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { LocalFile } from '../files';
import type { Pickers } from '../pickers';
import { getFileSize, sanitizeFileName } from './fileSystem';
import { convertUriToPath } from './uris';

/** `compatible` makes iOS supply JPEG and H.264, which every student's phone opens. */
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.9,
};
const VIDEO_OPTIONS: OptionsCommon = {
  mediaType: 'video',
  assetRepresentationMode: 'compatible',
};

/** Measures the copy, because a picker's reported size is optional and may be the original's. */
async function createLocalFile(
  uri: string,
  name: string | null | undefined,
  contentType: string | null | undefined,
): Promise<LocalFile> {
  const path = convertUriToPath(uri);
  return {
    uri,
    name: name ?? path.slice(path.lastIndexOf('/') + 1),
    contentType:
      contentType?.replace('image/jpg', 'image/jpeg') ??
      'application/octet-stream',
    sizeBytes: await getFileSize(path),
  };
}

async function readAsset(
  response: ImagePickerResponse,
): Promise<LocalFile | null> {
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  if (!asset?.uri) {
    throw new Error(
      `The image picker failed: ${response.errorMessage ?? response.errorCode}.`,
    );
  }
  return createLocalFile(asset.uri, asset.fileName, asset.type);
}

/** A picked URI is temporary, and on Android a `content://` URI that cannot be moved. */
async function copyDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: sanitizeFileName(name ?? 'document') }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  return createLocalFile(copy.localUri, name, type);
}

export const pickers: Pickers = {
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    return readAsset(await launchPicker(PHOTO_OPTIONS));
  },

  pickVideo: async () => readAsset(await launchImageLibrary(VIDEO_OPTIONS)),

  async pickDocuments({ multiple }) {
    try {
      const documents = await pick({ allowMultiSelection: multiple });
      return await Promise.all(documents.map(copyDocument));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};
