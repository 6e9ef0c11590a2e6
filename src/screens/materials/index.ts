import { OfflineFileRunner } from '../../components/materials/OfflineFileRunner';
import { UploadRunner } from '../../components/materials/UploadRunner';
import type { Material } from '../../hooks/queries/materials';
import type { Area } from '../../navigation/types';
import type { FileReference } from '../../services/media/download';
import { LinkPlayerScreen } from './LinkPlayerScreen';
import { MediaViewerScreen } from './MediaViewerScreen';

export type MaterialRoutes = {
  MediaViewer: { file: FileReference; material?: Material };
  LinkPlayer: { material: Material };
};

export const materialArea: Area = {
  screens: { MediaViewer: MediaViewerScreen, LinkPlayer: LinkPlayerScreen },
  sessionComponents: [UploadRunner, OfflineFileRunner],
};
