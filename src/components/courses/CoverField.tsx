import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoUpload } from '../../hooks/media/usePhotoUpload';
import type { Course } from '../../hooks/queries/courses';
import { requireOnline } from '../../services/requireOnline';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';
import { ProgressBar } from '../ProgressBar';
import { CourseCover } from './CourseCover';

export type Cover = Pick<Course, 'coverMediaId' | 'coverUrl'>;

export const NO_COVER: Cover = { coverMediaId: null, coverUrl: null };

export interface CoverFieldProps {
  courseId: string;
  cover: Cover;
  photoUpload: PhotoUpload;
  onChange(cover: Cover): unknown;
}

export function CoverField({
  courseId,
  cover,
  photoUpload,
  onChange,
}: CoverFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { progress, cancel } = photoUpload;
  const label = t(
    cover.coverUrl ? 'courses.cover.change' : 'courses.cover.add',
  );
  return (
    <Card isFlush>
      <CourseCover courseId={courseId} coverUrl={cover.coverUrl} />
      {progress === null ? (
        <Button
          variant="plain"
          icon={ImagePlus}
          label={label}
          onPress={requireOnline(() => setIsSheetOpen(true))}
        />
      ) : (
        <View style={styles.upload}>
          <View style={styles.progress}>
            <ProgressBar
              fraction={progress}
              label={t('courses.cover.uploading')}
            />
          </View>
          <Button
            variant="plain"
            label={t('common.actions.cancel')}
            onPress={cancel}
          />
        </View>
      )}
      <PhotoSourceSheet
        photoUpload={photoUpload}
        isVisible={isSheetOpen}
        title={label}
        onClose={() => setIsSheetOpen(false)}
        onUploaded={media =>
          onChange({ coverMediaId: media.id, coverUrl: media.url })
        }
        onRemove={cover.coverUrl ? () => onChange(NO_COVER) : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  upload: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  progress: { flex: 1 },
});
