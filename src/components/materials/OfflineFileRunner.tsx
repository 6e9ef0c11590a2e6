import { useEffect, useMemo, type ReactElement } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { Files } from '../../device/files';
import { useCourseListQuery } from '../../hooks/queries/courses';
import { getErrorCode } from '../../services/api/ApiError';
import { downloadFile } from '../../services/media/download';
import { getFileKey, hasPurpose } from '../../services/media/fileTypes';
import { useIsOnline } from '../../store/connection';
import {
  removeDeletedMaterials,
  retryDownloads,
  useDownloads,
  useOfflineOwners,
  type OfflineFile,
} from '../../store/offlineFiles';
import { MountedTask } from './MountedTask';

/** Lists the offline copies, and removes the temporary files of earlier sessions. */
async function loadStoredFiles(files: Files): Promise<void> {
  // If the store cannot be listed, each file counts as missing and its download reports the cause.
  const entries = await files.list().catch(() => []);
  useDownloads.setState({
    storedSizes: Object.fromEntries(
      entries
        .filter(({ key }) => hasPurpose(key, 'offline'))
        .map(({ key, sizeBytes }) => [key, sizeBytes]),
    ),
  });
  await Promise.all(
    entries
      .filter(({ key }) => hasPurpose(key, 'temporary'))
      .map(({ key }) => files.remove(key)),
  );
}

function removeUnlistedFiles(files: Files, listedKeys: Set<string>): void {
  const entries = Object.entries(useDownloads.getState().storedSizes ?? {});
  const unlistedEntries = entries.filter(([key]) => !listedKeys.has(key));
  if (unlistedEntries.length > 0) {
    unlistedEntries.forEach(([key]) => files.remove(key));
    useDownloads.setState({
      storedSizes: Object.fromEntries(
        entries.filter(([key]) => listedKeys.has(key)),
      ),
    });
  }
}

async function saveFile(
  files: Files,
  file: OfflineFile,
  signal: AbortSignal,
): Promise<void> {
  const setFraction = (fraction: number): void =>
    useDownloads.setState({ fractions: { [file.id]: fraction } });
  setFraction(0);
  try {
    await downloadFile(files, file, 'offline', {
      signal,
      onProgress: setFraction,
    });
    useDownloads.setState(({ storedSizes }) => ({
      storedSizes: {
        ...storedSizes,
        [getFileKey('offline', file)]: file.sizeBytes,
      },
      fractions: {},
    }));
  } catch (error) {
    if (!signal.aborted) {
      useDownloads.setState(({ errorCodes }) => ({
        errorCodes: { ...errorCodes, [file.id]: getErrorCode(error) },
      }));
    }
  }
}

/** Keeps the device's offline files equal to those that owners list, one download at a time. */
export function OfflineFileRunner(): ReactElement | null {
  const { files } = useDevice();
  const isOnline = useIsOnline();
  const courses = useCourseListQuery().data;
  const owners = useOfflineOwners(state => state.owners);
  const storedSizes = useDownloads(state => state.storedSizes);
  const errorCodes = useDownloads(state => state.errorCodes);
  const listedFiles = useMemo(() => Object.values(owners).flat(), [owners]);

  useEffect(() => {
    void loadStoredFiles(files);
    return () => useDownloads.setState(useDownloads.getInitialState());
  }, [files]);

  useEffect(() => {
    const keys = listedFiles.map(file => getFileKey('offline', file));
    removeUnlistedFiles(files, new Set(keys));
  }, [files, listedFiles, storedSizes]);

  useEffect(() => {
    if (courses) {
      removeDeletedMaterials(
        file => !courses.some(course => course.id === file.courseId),
      );
    }
  }, [courses]);

  useEffect(() => {
    if (isOnline) {
      retryDownloads();
    }
  }, [isOnline]);

  const missingFiles = listedFiles.filter(
    file =>
      storedSizes &&
      !(getFileKey('offline', file) in storedSizes) &&
      !errorCodes[file.id],
  );
  // A download cannot resume, so a retried file must not displace the one in progress.
  const runningId = useDownloads(state => Object.keys(state.fractions)[0]);
  const nextFile =
    missingFiles.find(file => file.id === runningId) ?? missingFiles[0];
  return nextFile ? (
    <MountedTask
      key={nextFile.id}
      run={signal => saveFile(files, nextFile, signal)}
    />
  ) : null;
}
