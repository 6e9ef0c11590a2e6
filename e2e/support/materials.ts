import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import type { Account } from './accounts';
import { instance } from './environment';

type Material = Schemas['MaterialResponse'];

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Returns a playable video of 8 seconds, followed by a `free` box of random bytes. */
export function buildVideo(name: string, paddingBytes = 8): SampleFile {
  const padding = randomBytes(paddingBytes);
  padding.writeUInt32BE(paddingBytes);
  padding.write('free', 4);
  const video = readFileSync(
    path.join(instance.serverDirectory, 'dev/seed/parabola.mp4'),
  );
  return {
    name,
    mimeType: 'video/mp4',
    buffer: Buffer.concat([video, padding]),
  };
}

export function buildPdf(name: string, sizeBytes = 50_000): SampleFile {
  const buffer = randomBytes(sizeBytes);
  buffer.write('%PDF-1.7\n');
  return { name, mimeType: 'application/pdf', buffer };
}

export async function createFileMaterial(
  teacher: Account,
  course: { id: string },
  file: SampleFile,
  values: Partial<Schemas['MaterialCreateRequest']> = {},
): Promise<Material> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(file.buffer)]), file.name);
  const media = await teacher.request('POST', '/media', form);
  return teacher.request('POST', `/courses/${course.id}/materials`, {
    kind: 'file',
    mediaId: media.id,
    title: path.parse(file.name).name,
    ...values,
  });
}

export async function listMaterials(
  account: Account,
  route: string,
): Promise<Material[]> {
  return (await account.request<{ items: Material[] }>('GET', route)).items;
}

/** Matches a row by the start of its name, and not its menu button. */
export function findRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export async function pickFiles(
  page: Page,
  source: Locator,
  ...files: SampleFile[]
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await source.click();
  await (await chooser).setFiles(files);
}

export function isChunkUrl(url: URL): boolean {
  return url.searchParams.has('offset');
}
