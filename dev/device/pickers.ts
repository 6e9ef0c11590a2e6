import type { LocalFile } from '../../src/device/files';
import type { Pickers } from '../../src/device/pickers';
import { createLocalFile } from './blobs';

function chooseFiles(accept: string, multiple = false): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])].map(createLocalFile));
    };
    input.click();
  });
}

export const pickers: Pickers = {
  pickPhoto: async () => (await chooseFiles('image/*'))[0] ?? null,
  pickVideo: async () => (await chooseFiles('video/*'))[0] ?? null,
  pickDocuments: ({ multiple }) => chooseFiles('', multiple),
};
