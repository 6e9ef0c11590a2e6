import BlobUtil, {
  contentsByPath,
  createTask,
} from '../../../test/device/blobUtilMock';
import { files } from './files';

jest.mock('react-native-blob-util', () =>
  require('../../../test/device/blobUtilMock'),
);
jest.mock('expo-modules-core', () => ({ uuid: { v4: () => 'id' } }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const url = 'https://api.test/file';
const video = {
  uri: 'file:///app/tmp/%D0%A3%D1%80%D0%BE%D0%BA%201.mp4',
  name: 'Урок 1.mp4',
  contentType: 'video/mp4',
  sizeBytes: 10,
};
const VIDEO_PATH = '/app/tmp/Урок 1.mp4';

/** The server answers each upload with the bytes of its raw body. */
function mockUpload(status = 200) {
  BlobUtil.fetch.mockImplementation((_method, _url, _headers, body) => {
    const task = createTask();
    task.respond(
      status,
      contentsByPath.get(String(body).replace('wrapped:', '')),
    );
    return task;
  });
}

function mockDownload(content) {
  const task = createTask();
  BlobUtil.config.mockImplementation(({ path }) => {
    contentsByPath.set(path, content);
    return { fetch: () => task };
  });
  return task;
}

beforeEach(() => {
  jest.resetAllMocks();
  contentsByPath.clear();
  contentsByPath.set(VIDEO_PATH, '0123456789');
});

describe('uploads', () => {
  const chunk = { url, uri: video.uri, start: 2, end: 5 };

  it('sends the bytes from start up to end', async () => {
    mockUpload();
    expect(await files.uploadChunk(chunk)).toEqual({
      status: 200,
      body: '234',
    });
  });

  it('resolves for an error status', async () => {
    mockUpload(409);
    expect((await files.uploadChunk(chunk)).status).toBe(409);
  });

  it('deletes the temporary chunk after a network failure', async () => {
    BlobUtil.fetch.mockImplementation(() => {
      const task = createTask();
      task.fail(new Error('Connection lost'));
      return task;
    });
    await expect(files.uploadChunk(chunk)).rejects.toThrow('Connection lost');
    expect([...contentsByPath.keys()]).toEqual([VIDEO_PATH]);
  });

  it('sends nothing if the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(
      files.uploadChunk({ ...chunk, signal: controller.signal }),
    ).rejects.toThrow('aborted');
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });

  it('escapes quotes and line breaks in a multipart file name', async () => {
    mockUpload();
    await files.uploadMultipart({
      url,
      file: { ...video, name: '"Урок"\n.mp4' },
    });
    const [part] = BlobUtil.fetch.mock.calls[0][3];
    expect(part.filename).toBe('%22Урок%22%0A.mp4');
  });

  it('rejects a multipart upload of a missing file', async () => {
    mockUpload();
    contentsByPath.clear();
    await expect(files.uploadMultipart({ url, file: video })).rejects.toThrow(
      'No such file',
    );
  });
});

describe('downloads', () => {
  it('stores a complete response under its key', async () => {
    mockDownload('PDF').respond(200);
    await files.download({ url, key: 'a.pdf' });
    expect(await files.list()).toEqual([{ key: 'a.pdf', sizeBytes: 3 }]);
  });

  it('returns an error response instead of storing it', async () => {
    mockDownload('expired').respond(403);
    expect(await files.download({ url, key: 'a.pdf' })).toEqual({
      status: 403,
      body: 'expired',
    });
    expect(await files.getUri('a.pdf')).toBeNull();
  });

  it('leaves no partial file after an abort', async () => {
    mockDownload('P');
    const controller = new AbortController();
    const download = files.download({
      url,
      key: 'a.pdf',
      signal: controller.signal,
    });
    controller.abort();
    await expect(download).rejects.toThrow('canceled');
    expect([...contentsByPath.keys()]).toEqual([VIDEO_PATH]);
  });
});

describe('the store', () => {
  it('returns an escaped URI', async () => {
    expect(await files.store(video.uri, 'a #1.mp4')).toBe(
      'file:///app/Documents/store/a%20%231.mp4',
    );
  });

  it('replaces the file under an existing key', async () => {
    contentsByPath.set('/app/Documents/store/a.mp4', 'old');
    await files.store(video.uri, 'a.mp4');
    expect(await files.list()).toEqual([{ key: 'a.mp4', sizeBytes: 10 }]);
  });

  it('keeps a file that is stored again under its own key', async () => {
    const uri = await files.store(video.uri, 'a.mp4');
    await files.store(uri, 'a.mp4');
    expect(await files.getUri('a.mp4')).toBe(uri);
  });

  it('clears stored, cached and picked files', async () => {
    contentsByPath.set('/app/Documents/store/a.pdf', 'PDF');
    contentsByPath.set('/app/Caches/b.pdf', 'PDF');
    await files.clear();
    expect(contentsByPath.size).toBe(0);
  });
});

it('opens a copy whose name cannot leave its directory', async () => {
  await files.openInSystemViewer({ ...video, name: '../Урок?.mp4' });
  expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith(
    '/app/Caches/id/.._Урок_.mp4',
  );
});
