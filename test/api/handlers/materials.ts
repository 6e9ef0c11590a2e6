import type { Schemas } from '../../../src/services/api/types';
import { getMediaKind } from '../../../src/services/media/fileTypes';
import type { FakeDevice } from '../../device';
import { apiServer, createPage } from '../server';

type Material = Schemas['MaterialResponse'];
type Media = Schemas['MediaResponse'];

export const SHARE_URL = 'http://api.test/media/shared/content';

let materials: Material[] = [];
const uploads = new Map<string, { media: Media; receivedBytes: number }>();

export function getMediaUrl(id: string): string {
  return `http://api.test/media/${id}/content?signature=new`;
}

export function buildMedia(values: Partial<Media> = {}): Media {
  const id = values.id ?? crypto.randomUUID();
  return {
    id,
    url: getMediaUrl(id),
    sizeBytes: 1024,
    kind: 'image',
    state: 'ready',
    fileName: 'photo.jpg',
    contentType: 'image/jpeg',
    ...values,
  };
}

export function addMaterial(
  courseId: string,
  values: Partial<Material> = {},
): Material {
  const material: Material = {
    id: crypto.randomUUID(),
    courseId,
    lessonId: null,
    kind: 'textbook',
    title: 'Algebra darsligi',
    url: 'http://api.test/media/content?signature=expired',
    mediaId: crypto.randomUUID(),
    fileName: 'algebra.pdf',
    contentType: 'application/pdf',
    sizeBytes: 1024,
    uploadState: 'ready',
    createdAt: '2026-09-01T09:00:00Z',
    ...values,
  };
  materials.push(material);
  return material;
}

export function removeMaterial(id: string) {
  materials = materials.filter(material => material.id !== id);
}

function describeUpload(id: string): Schemas['UploadResponse'] {
  const { media, receivedBytes } = uploads.get(id)!;
  const isComplete = receivedBytes === media.sizeBytes;
  return { id, receivedBytes, media: isComplete ? media : null };
}

/** Sends the device's chunks to this server. The connection breaks at byte `maxBytes`. */
export function acceptChunks(device: FakeDevice, maxBytes = Infinity) {
  device.files.uploadChunk.mockImplementation(async ({ url, end }) => {
    const id = new URL(url).pathname.replace('/uploads/', '');
    uploads.get(id)!.receivedBytes = Math.min(end, maxBytes);
    if (end > maxBytes) {
      throw new Error('The connection was reset.');
    }
    return { status: 200, body: JSON.stringify(describeUpload(id)) };
  });
}

export function registerHandlers() {
  materials = [];
  uploads.clear();

  apiServer.handle('get', '/media/{id}', ({ path }) =>
    buildMedia({ id: path.id }),
  );
  apiServer.handle('post', '/uploads', ({ body }) => {
    const { id = '', contentType = '' } = body;
    if (!uploads.has(id)) {
      const media = buildMedia({ ...body, kind: getMediaKind(contentType) });
      uploads.set(id, { media, receivedBytes: 0 });
    }
    return describeUpload(id);
  });
  apiServer.handle('delete', '/uploads/{id}', () => undefined);

  apiServer.handle('get', '/courses/{id}/materials', ({ path }) =>
    createPage(materials.filter(({ courseId }) => courseId === path.id)),
  );
  apiServer.handle('post', '/courses/{id}/materials', ({ path, body }) => {
    const media = uploads.get(body.mediaId ?? '')?.media;
    return addMaterial(path.id!, {
      id: body.id,
      kind: body.kind,
      lessonId: body.lessonId ?? null,
      title: body.title ?? 'example.com',
      url: body.url ?? media!.url,
      mediaId: media?.id ?? null,
      fileName: media?.fileName ?? null,
      contentType: media?.contentType ?? null,
      sizeBytes: media?.sizeBytes ?? null,
    });
  });
  apiServer.handle('put', '/materials/{id}', ({ path, body }) =>
    Object.assign(
      materials.find(({ id }) => id === path.id)!,
      body,
    ),
  );
  apiServer.handle('delete', '/materials/{id}', ({ path }) =>
    removeMaterial(path.id!),
  );
  apiServer.handle('post', '/materials/{id}/share-link', () => ({
    url: SHARE_URL,
    expiresAt: '2030-01-18T09:00:00Z',
  }));
}
