import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import {
  buildPreviewQuestions,
  hasFirstOptionBias,
  isFirstCorrect,
  suggestTitle,
} from '../../components/tests/import/importedQuestions';
import {
  ImportPreviewItem,
  type PreviewItem,
} from '../../components/tests/import/ImportPreviewItem';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

export function ImportPreviewScreen({
  navigation,
  route,
}: RootScreenProps<'ImportPreview'>): ReactElement {
  const { courseId, capacity, result, fileName } = route.params;
  const { t } = useTranslation();
  const [shouldShuffle, setShouldShuffle] = useState(() =>
    hasFirstOptionBias(result),
  );
  const [shouldMarkFirst, setShouldMarkFirst] = useState(false);
  const [filter, setFilter] = useState<'all' | 'problems'>('all');
  const questions = useMemo(
    () => buildPreviewQuestions(result, { shouldShuffle, shouldMarkFirst }),
    [result, shouldShuffle, shouldMarkFirst],
  );

  const count = questions.length;
  const unmarkedCount = result.problems.filter(
    ({ code }) => code === 'no_correct_option',
  ).length;
  const unrecognizedLines = result.problems.filter(
    problem => problem.questionIndex === null,
  );
  const flaggedQuestions = questions.filter(
    question => question.problemCodes.length > 0,
  );
  const problemCount = unrecognizedLines.length + flaggedQuestions.length;
  const isFiltered = filter === 'problems' && problemCount > 0;
  const items: PreviewItem[] = [
    ...unrecognizedLines,
    ...(isFiltered ? flaggedQuestions : questions),
  ].sort((first, second) => first.line - second.line);

  function returnToEditor(): void {
    const imported = {
      title: suggestTitle(result, fileName),
      questions: questions.map(({ question }) => question),
    };
    navigation.popTo('TestEditor', { courseId, imported }, { merge: true });
  }

  const summary = (
    <>
      {count > capacity && (
        <Banner
          icon={CircleAlert}
          tone="error"
          text={t('tests.editor.questionLimit')}
        />
      )}
      {problemCount === 0 && (
        <Banner
          icon={CircleCheck}
          tone="success"
          text={t('tests.import.allRead')}
        />
      )}
      {flaggedQuestions.length > 0 && (
        <Banner icon={CircleAlert} text={t('tests.import.problemNotice')} />
      )}
      <Card style={styles.options}>
        <SwitchRow
          label={t('tests.import.shuffle')}
          description={t('tests.import.shuffleHint', {
            first: result.questions.filter(isFirstCorrect).length,
            total: count,
          })}
          value={shouldShuffle}
          onChange={setShouldShuffle}
        />
        {unmarkedCount > 0 && (
          <SwitchRow
            label={t('tests.import.markFirst')}
            description={t('tests.import.markFirstHint', {
              total: unmarkedCount,
            })}
            value={shouldMarkFirst}
            onChange={setShouldMarkFirst}
          />
        )}
      </Card>
      {problemCount > 0 && (
        <SegmentedControl
          label={t('tests.import.filter')}
          options={[
            { value: 'all', label: t('tests.import.all', { total: count }) },
            {
              value: 'problems',
              label: t('tests.import.problems', { total: problemCount }),
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      {result.omittedLineCount > 0 && (
        <AppText variant="caption" color="warning">
          {t('tests.import.omittedLines', { total: result.omittedLineCount })}
        </AppText>
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('tests.import.preview')}
          subtitle={fileName ?? t('tests.questionCount', { count })}
        />
      }
      footer={
        <Button
          label={t('tests.import.add', { count })}
          isDisabled={count > capacity}
          onPress={returnToEditor}
        />
      }
    >
      <ScreenList
        isSpaced
        data={items}
        getItemType={item => ('question' in item ? 'question' : 'line')}
        renderItem={({ item }) => <ImportPreviewItem item={item} />}
        ListHeaderComponent={summary}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, padding: spacing.md },
});
