import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { contentsByPath } from '../../../test/device/blobUtilMock';
import { pickers } from './pickers';

jest.mock('react-native-blob-util', () =>
  require('../../../test/device/blobUtilMock'),
);
jest.mock('expo-modules-core', () => ({ uuid: { v4: () => 'id' } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const document = {
  uri: 'content://documents/1',
  name: 'Reja 1.pdf',
  type: 'application/pdf',
  size: null,
};

it('resolves to null when the photo picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await pickers.pickPhoto('gallery')).toBeNull();
});

it('rejects when the camera is unavailable', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(pickers.pickPhoto('camera')).rejects.toThrow(
    'camera_unavailable',
  );
});

it('reports the standard content type of a JPEG', async () => {
  contentsByPath.set('/app/tmp/a.jpg', 'JPEG');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///app/tmp/a.jpg', type: 'image/jpg' }],
  });
  expect((await pickers.pickPhoto('gallery')).contentType).toBe('image/jpeg');
});

it('returns the local copy of a document with its measured size', async () => {
  contentsByPath.set('/app/Caches/Reja 1.pdf', 'PDF');
  pick.mockResolvedValue([document]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app/Caches/Reja%201.pdf' },
  ]);
  expect(await pickers.pickDocuments({ multiple: false })).toEqual([
    {
      uri: 'file:///app/Caches/Reja%201.pdf',
      name: 'Reja 1.pdf',
      contentType: 'application/pdf',
      sizeBytes: 3,
    },
  ]);
});

it('rejects when a document cannot be copied', async () => {
  pick.mockResolvedValue([document]);
  keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No space left' },
  ]);
  await expect(pickers.pickDocuments({ multiple: false })).rejects.toThrow(
    'No space left',
  );
});

it('resolves to no documents when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickers.pickDocuments({ multiple: true })).toEqual([]);
});
