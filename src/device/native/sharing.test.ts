import { Linking, Platform } from 'react-native';
import FileShare from 'react-native-share';
import { contentsByPath } from '../../../test/device/blobUtilMock';
import { sharing } from './sharing';

jest.mock('react-native-blob-util', () =>
  require('../../../test/device/blobUtilMock'),
);
jest.mock('expo-modules-core', () => ({ uuid: { v4: () => 'id' } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => 'null',
}));

it.each([
  ['android', 'sms:+998901234567,1050?body=A%20%26%20B'],
  ['ios', 'sms:/open?addresses=+998901234567,1050&body=A%20%26%20B'],
])('opens the SMS composer on %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await sharing.composeSms(['+998 (90) 123-45-67', '1050'], 'A & B');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('refuses to open a URL that is not http(s)', async () => {
  await expect(sharing.openUrl('tel:1050')).rejects.toThrow('http(s)');
});

it('shares a file under its display name', async () => {
  contentsByPath.set('/app/Documents/store/1.xlsx', 'XLSX');
  await sharing.shareFile({
    uri: 'file:///app/Documents/store/1.xlsx',
    name: 'Algebra 9/A.xlsx',
    contentType: 'application/zip',
  });
  expect(FileShare.open.mock.lastCall[0].url).toBe(
    'file:///app/Caches/id/Algebra%209_A.xlsx',
  );
});

it('reads a copied image as no text', async () => {
  expect(await sharing.readClipboardText()).toBe('');
});
