import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Material } from '../../hooks/queries/materials';
import { formatFileSize } from '../../i18n/format';
import { useUploads } from '../../store/uploads';
import { spacing } from '../../theme';
import { matchesQuery } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardSegment } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { ScreenScroll } from '../ScreenScroll';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import {
  filterPendingUploads,
  isUpload,
  MaterialEntryRow,
  type MaterialEntry,
} from './MaterialEntryRow';
import { useMaterialMenu } from './useMaterialMenu';

const SECTIONS = ['uploads', 'textbooks', 'files', 'lessons'] as const;
const MIN_SEARCHABLE_COUNT = 10;

interface Row {
  entry: MaterialEntry;
  section: (typeof SECTIONS)[number];
  index: number;
  count: number;
}

function getSection(entry: MaterialEntry): Row['section'] {
  if (isUpload(entry)) {
    return 'uploads';
  }
  if (entry.lessonId) {
    return 'lessons';
  }
  return entry.kind === 'textbook' ? 'textbooks' : 'files';
}

function buildRows(entries: MaterialEntry[]): Row[] {
  return SECTIONS.flatMap(section =>
    entries
      .filter(entry => getSection(entry) === section)
      .map((entry, index, { length }) => ({
        entry,
        section,
        index,
        count: length,
      })),
  );
}

export interface CourseMaterialListProps {
  courseId: string;
  materials: Material[];
  lessonTitles: Map<string, string>;
  onAdd(): void;
  onRefresh(): Promise<unknown>;
}

export function CourseMaterialList({
  courseId,
  materials,
  lessonTitles,
  onAdd,
  onRefresh,
}: CourseMaterialListProps): ReactElement {
  const { t } = useTranslation();
  const { openMenu, menu } = useMaterialMenu();
  const [search, setSearch] = useState('');
  const uploads = filterPendingUploads(useUploads({ courseId }), materials);

  if (materials.length + uploads.length === 0) {
    return (
      <ScreenScroll onRefresh={onRefresh}>
        <EmptyState
          icon={FolderOpen}
          accentIcons={[BookOpen, FileText]}
          title={t('materials.empty.title')}
          message={t('materials.empty.message')}
        >
          <Button
            icon={Plus}
            label={t('materials.add.title')}
            onPress={onAdd}
          />
        </EmptyState>
      </ScreenScroll>
    );
  }

  const getLessonTitle = ({ lessonId }: MaterialEntry): string =>
    lessonTitles.get(lessonId ?? '') ?? '';
  const matches = materials.filter(material =>
    matchesQuery(`${material.title} ${getLessonTitle(material)}`, search),
  );
  const totalBytes = materials.reduce(
    (sum, { sizeBytes }) => sum + (sizeBytes ?? 0),
    0,
  );
  const summary = [
    t('materials.count', { count: materials.length }),
    ...(totalBytes > 0 ? [formatFileSize(totalBytes)] : []),
  ].join(' · ');

  return (
    <>
      <ScreenList
        data={buildRows([...uploads, ...matches])}
        keyExtractor={row => row.entry.id}
        getItemType={row => (isUpload(row.entry) ? 'upload' : 'material')}
        onRefresh={onRefresh}
        ListHeaderComponentStyle={null}
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionHeader
              title={t('common.tabs.Materials')}
              subtitle={materials.length > 0 ? summary : undefined}
              action={
                <Button
                  isCompact
                  icon={Plus}
                  label={t('materials.add.short')}
                  accessibilityLabel={t('materials.add.title')}
                  onPress={onAdd}
                />
              }
            />
            {(materials.length >= MIN_SEARCHABLE_COUNT || search !== '') && (
              <SearchField
                label={t('materials.search.label')}
                value={search}
                onChangeText={setSearch}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            accentIcons={[BookOpen, FileText]}
            title={t('materials.search.emptyTitle')}
            message={t('materials.search.emptyMessage')}
          />
        }
        renderItem={({ item: { entry, section, index, count } }) => (
          <>
            {index === 0 && (
              <AppText
                variant="label"
                color="textSecondary"
                role="heading"
                style={styles.sectionTitle}
              >
                {t(`materials.sections.${section}`)}
              </AppText>
            )}
            <CardSegment index={index} count={count}>
              <MaterialEntryRow
                entry={entry}
                lessonTitle={getLessonTitle(entry)}
                onOpenMenu={openMenu}
              />
            </CardSegment>
          </>
        )}
      />
      {menu}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
