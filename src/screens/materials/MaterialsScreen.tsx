import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import { CourseMaterialList } from '../../components/materials/CourseMaterialList';
import { useMaterialSources } from '../../components/materials/useMaterialSources';
import { QueryView } from '../../components/QueryView';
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
  const { textbook, file, photo } = useMaterialSources(courseId, null);
  const [isAdding, setIsAdding] = useState(false);
  const lessonTitles = new Map(
    usePlanQuery(courseId).data?.map(({ id, title }) => [id, title]),
  );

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
        actions={[textbook, file, photo]}
        onClose={() => setIsAdding(false)}
      />
    </CourseTabFrame>
  );
}
