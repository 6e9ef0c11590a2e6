import BookOpen from 'lucide-react-native/icons/book-open';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Image from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import { CourseMaterialList } from '../../components/materials/CourseMaterialList';
import { QueryView } from '../../components/QueryView';
import { useMaterialPickers } from '../../hooks/media/useMaterialPickers';
import { usePlanQuery } from '../../hooks/queries/lessons';
import { useMaterialsQuery } from '../../hooks/queries/materials';
import type { CourseTabProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';

export function MaterialsScreen({
  route,
}: CourseTabProps<'Materials'>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const query = useMaterialsQuery(courseId);
  const pickers = useMaterialPickers();
  const [isAdding, setIsAdding] = useState(false);
  const lessonTitles = new Map(
    usePlanQuery(courseId).data?.map(({ id, title }) => [id, title]),
  );

  const target = { courseId, lessonId: null, isTextbook: false };
  const sources: SheetAction[] = [
    {
      label: t('materials.add.textbook'),
      description: t('materials.add.textbookNote'),
      icon: BookOpen,
      onPress: () => pickers.addDocuments({ ...target, isTextbook: true }),
    },
    {
      label: t('materials.add.file'),
      description: t('materials.add.fileNote'),
      icon: FilePlus,
      onPress: () => pickers.addDocuments(target),
    },
    {
      label: t('materials.add.photo'),
      description: t('materials.add.photoNote'),
      icon: Image,
      onPress: () => pickers.addPhoto(target),
    },
  ];

  return (
    <CourseTabFrame courseId={courseId}>
      <QueryView query={query} errorTitle={t('materials.loadFailed')}>
        {materials => (
          <CourseMaterialList
            courseId={courseId}
            materials={materials}
            lessonTitles={lessonTitles}
            onAdd={requireOnline(() => setIsAdding(true))}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      <ActionSheet
        isVisible={isAdding}
        title={t('materials.add.title')}
        actions={sources}
        onClose={() => setIsAdding(false)}
      />
    </CourseTabFrame>
  );
}
