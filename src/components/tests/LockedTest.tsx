import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseTest } from '../../hooks/queries/tests';
import { spacing } from '../../theme';
import { ActionSheet } from '../ActionSheet';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { StackHeader } from '../Header';
import { Screen } from '../Screen';
import { ScreenList } from '../ScreenList';
import { convertQuestion } from './editor/draft';
import { formatQuestionKind, formatTestStatus } from './labels';
import { QuestionCard } from './QuestionCard';
import { ScheduleTiles } from './ScheduleTiles';
import { useTestActions } from './useTestActions';
import { useTestDuplication } from './useTestDuplication';

export interface LockedTestProps {
  test: CourseTest;
}

/** What the editor shows once a student has started the test. */
export function LockedTest({ test }: LockedTestProps): ReactElement {
  const { t } = useTranslation();
  const duplication = useTestDuplication(test);
  const actions = useTestActions(test, duplication);
  return (
    <Screen
      header={
        <StackHeader title={test.title} subtitle={formatTestStatus(test)} />
      }
      footer={
        <View style={styles.actions}>
          {actions.map(({ label, onPress, isPending }, index) => (
            <Button
              key={label}
              label={label}
              variant={index === 0 ? 'primary' : 'secondary'}
              isLoading={isPending}
              onPress={onPress}
              style={styles.action}
            />
          ))}
        </View>
      }
    >
      <ScreenList
        isSpaced
        data={test.questions}
        keyExtractor={question => question.id}
        renderItem={({ item, index }) => (
          <QuestionCard
            question={convertQuestion(item)}
            number={index + 1}
            caption={formatQuestionKind(item.multi, item.points)}
          />
        )}
        ListHeaderComponent={
          <>
            <Banner icon={Lock} text={t('tests.locked.notice')} />
            <ScheduleTiles schedule={test} />
          </>
        }
      />
      <ActionSheet {...duplication.courseSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
