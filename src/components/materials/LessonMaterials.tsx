import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Material } from '../../hooks/queries/materials';
import { requireOnline } from '../../services/requireOnline';
import { useUploads } from '../../store/uploads';
import { spacing } from '../../theme';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { Button } from '../Button';
import { CardSegment } from '../Card';
import { SectionHeader } from '../SectionHeader';
import { filterPendingUploads, MaterialEntryRow } from './MaterialEntryRow';
import { useMaterialMenu } from './useMaterialMenu';
import { useMaterialSources } from './useMaterialSources';
import { VideoLinkSheet } from './VideoLinkSheet';

export interface LessonMaterialsProps {
  courseId: string;
  lessonId: string;
  materials: Material[];
  /** Adds the Add button. Without it, a lesson that has no materials renders nothing. */
  isEditable?: boolean;
  /** Creates a new lesson before its first material, and resolves to whether the lesson exists. */
  ensureLessonSaved?: () => Promise<boolean>;
}

/** The videos and files of one lesson, with its running uploads. */
export function LessonMaterials({
  courseId,
  lessonId,
  materials,
  isEditable,
  ensureLessonSaved,
}: LessonMaterialsProps): ReactElement | null {
  const { t } = useTranslation();
  const { video, file, photo } = useMaterialSources(courseId, lessonId);
  const { openMenu, menu } = useMaterialMenu();
  const [openSheet, setOpenSheet] = useState<'sources' | 'link' | null>(null);
  const uploads = filterPendingUploads(useUploads({ lessonId }), materials);
  const entries = [...materials, ...uploads];
  if (!isEditable && entries.length === 0) {
    return null;
  }

  async function showSources(): Promise<void> {
    if (!ensureLessonSaved || (await ensureLessonSaved())) {
      setOpenSheet('sources');
    }
  }

  const link: SheetAction = {
    label: t('materials.add.link'),
    description: t('materials.add.linkNote'),
    icon: Link,
    onPress: () => setOpenSheet('link'),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={t('materials.lesson.title')} />
      {entries.length > 0 && (
        <View>
          {entries.map((entry, index) => (
            <CardSegment key={entry.id} index={index} count={entries.length}>
              <MaterialEntryRow entry={entry} onOpenMenu={openMenu} />
            </CardSegment>
          ))}
        </View>
      )}
      {isEditable && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('materials.lesson.add')}
          onPress={requireOnline(showSources)}
        />
      )}
      {menu}
      <ActionSheet
        isVisible={openSheet === 'sources'}
        title={t('materials.add.title')}
        actions={[video, link, file, photo]}
        onClose={() => setOpenSheet(null)}
      />
      <VideoLinkSheet
        courseId={courseId}
        lessonId={lessonId}
        isVisible={openSheet === 'link'}
        onClose={() => setOpenSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
