import type { Sharing } from '../../src/device/sharing';
import { recordAction } from './actionLog';

export const sharing: Sharing = {
  shareText: async text => recordAction({ type: 'shareText', text }),
  shareFile: async ({ uri, name, contentType }) =>
    recordAction({ type: 'shareFile', uri, name, contentType }),
  composeSms: async (phoneNumbers, text) =>
    recordAction({ type: 'composeSms', phoneNumbers, text }),
  openUrl: async url => recordAction({ type: 'openUrl', url }),
  copyText(text) {
    recordAction({ type: 'copyText', text });
    // A browser may refuse clipboard access. The action log still holds the text.
    navigator.clipboard.writeText(text).catch(() => {});
  },
  readClipboardText: () => navigator.clipboard.readText(),
};
