import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  CourseListItem,
  CourseListSkeleton,
} from '../../components/courses/CourseListItem';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { BrandBar } from '../../components/institutions/BrandBar';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useCourseListQuery } from '../../hooks/queries/courses';
import { useProfileQuery } from '../../hooks/queries/profile';
import { requireOnline } from '../../services/requireOnline';

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coursesQuery = useCourseListQuery();
  const profileQuery = useProfileQuery();
  const isProfileIncomplete = profileQuery.data?.isProfileComplete === false;
  const createAction = {
    icon: Plus,
    isDisabled: isProfileIncomplete,
    onPress: requireOnline(() => navigation.navigate('CourseEditor')),
  };

  function refetchAll(): Promise<unknown> {
    return Promise.all([coursesQuery.refetch(), profileQuery.refetch()]);
  }

  return (
    <Screen
      header={
        <>
          <BrandBar />
          <PageHeader
            title={t('courses.title')}
            action={
              <IconButton
                variant="primary"
                label={t('courses.new')}
                {...createAction}
              />
            }
          />
        </>
      }
    >
      <QueryView
        query={coursesQuery}
        errorTitle={t('courses.loadFailed')}
        skeleton={<CourseListSkeleton />}
      >
        {courses =>
          courses.length > 0 ? (
            <ScreenList
              isSpaced
              data={courses}
              keyExtractor={course => course.id}
              onRefresh={refetchAll}
              renderItem={({ item }) => (
                <CourseListItem
                  course={item}
                  onPress={() =>
                    navigation.navigate('CourseDetail', { courseId: item.id })
                  }
                />
              )}
            />
          ) : (
            <ScreenScroll onRefresh={refetchAll}>
              {isProfileIncomplete && (
                <Card isFlush>
                  <ListRow
                    leading={<IconTile icon={UserPen} tone="warning" />}
                    title={t('courses.completeProfile.title')}
                    subtitle={t('courses.completeProfile.message')}
                    onPress={requireOnline(() =>
                      navigation.navigate('ProfileEditor'),
                    )}
                  />
                </Card>
              )}
              <EmptyState
                icon={BookOpen}
                title={t('courses.empty.title')}
                message={t('courses.empty.message')}
              >
                <Button label={t('courses.create')} {...createAction} />
              </EmptyState>
            </ScreenScroll>
          )
        }
      </QueryView>
    </Screen>
  );
}
