import { useNavigation } from '@react-navigation/native';
import ArchiveX from 'lucide-react-native/icons/archive-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScreenScroll } from '../ScreenScroll';

export interface DeletedNoticeProps {
  title: string;
}

/** The body of a screen whose course or lesson no longer exists. */
export function DeletedNotice({ title }: DeletedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScroll>
      <EmptyState icon={ArchiveX} title={title}>
        <Button label={t('courses.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    </ScreenScroll>
  );
}
