import type { ReactElement } from 'react';
import type { Material } from '../../hooks/queries/materials';
import type { Upload } from '../../store/uploads';
import { MaterialRow, type MaterialRowProps } from './MaterialRow';
import { UploadRow } from './UploadRow';

export type MaterialEntry = Material | Upload;

export function isUpload(entry: MaterialEntry): entry is Upload {
  return 'state' in entry;
}

/** Omits an upload whose material has already arrived. */
export function filterPendingUploads(
  uploads: Upload[],
  materials: Material[],
): Upload[] {
  return uploads.filter(
    upload => !materials.some(({ id }) => id === upload.id),
  );
}

export interface MaterialEntryRowProps extends Omit<
  MaterialRowProps,
  'material'
> {
  entry: MaterialEntry;
}

export function MaterialEntryRow({
  entry,
  ...props
}: MaterialEntryRowProps): ReactElement {
  return isUpload(entry) ? (
    <UploadRow upload={entry} />
  ) : (
    <MaterialRow material={entry} {...props} />
  );
}
