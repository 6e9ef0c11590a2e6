import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform, Share } from 'react-native';
import FileShare from 'react-native-share';
import type { Sharing } from '../sharing';
import { createNamedCopy } from './fileSystem';
import { convertPathToUri, isHttpUrl } from './uris';

function buildSmsUrl(phoneNumbers: string[], text: string): string {
  const recipients = phoneNumbers
    .map(number => number.replace(/[^\d+]/g, ''))
    .join(',');
  const body = encodeURIComponent(text);
  return Platform.OS === 'ios'
    ? `sms:/open?addresses=${recipients}&body=${body}`
    : `sms:${recipients}?body=${body}`;
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile(file) {
    await FileShare.open({
      url: convertPathToUri(await createNamedCopy(file)),
      type: file.contentType,
      failOnCancel: false,
    });
  },

  async composeSms(phoneNumbers, text) {
    await Linking.openURL(buildSmsUrl(phoneNumbers, text));
  },

  async openUrl(url) {
    if (!isHttpUrl(url)) {
      throw new Error(`url must be an http(s) URL, but is "${url}".`);
    }
    await Linking.openURL(url);
  },

  copyText: text => Clipboard.setString(text),
  async readClipboardText() {
    const text = await Clipboard.getString();
    // For a copied image or file, the library returns the string "null" on Android.
    return text === 'null' ? '' : text;
  },
};
