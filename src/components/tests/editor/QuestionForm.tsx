import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStyles, fonts, sizes, spacing } from '../../../theme';
import { AppText } from '../../AppText';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { Card, Divider } from '../../Card';
import { Stepper } from '../../Stepper';
import { SwitchRow } from '../../SwitchRow';
import { BareInput } from '../../TextField';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../limits';
import {
  hasContent,
  markOption,
  setMulti,
  type QuestionContent,
} from './draft';
import { OptionRow } from './OptionRow';
import { QuestionToolbar, type QuestionProps } from './QuestionToolbar';
import { findQuestionError } from './validation';

/** The expanded question. Its missing parts are errors only after an attempt to publish. */
export function QuestionForm({
  store,
  question,
  index,
}: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = useStore(store, state => state.validation?.level ?? 'draft');
  const error = findQuestionError(question, level);
  const problem = error ?? question.importWarning;
  const { options } = question;
  const applyChanges = (changes: Partial<QuestionContent>): void =>
    store.getState().changeQuestion(question.key, changes);

  return (
    <Card style={[styles.card, error && styles.invalidCard]}>
      <QuestionToolbar store={store} question={question} index={index} />
      {problem && problem !== 'invalid_points' && (
        <Banner
          icon={CircleAlert}
          tone={error ? 'error' : 'warning'}
          text={t(`tests.problems.${problem}`)}
          style={styles.banner}
        />
      )}
      <BareInput
        multiline
        scrollEnabled={false}
        autoFocus={!hasContent(question) && !error}
        aria-label={t('tests.question.text')}
        placeholder={t('tests.question.text')}
        value={question.text}
        onChangeText={text => applyChanges({ text })}
        style={styles.text}
      />
      {options.map((option, optionIndex) => (
        <OptionRow
          key={optionIndex}
          option={option}
          number={optionIndex + 1}
          isMulti={question.multi}
          isRemovable={options.length > MIN_OPTION_COUNT}
          onChangeText={text =>
            applyChanges({
              options: options.map((other, otherIndex) =>
                otherIndex === optionIndex ? { ...other, text } : other,
              ),
            })
          }
          onMark={() =>
            applyChanges({ options: markOption(question, optionIndex) })
          }
          onRemove={() =>
            applyChanges({
              options: options.filter(
                (_, otherIndex) => otherIndex !== optionIndex,
              ),
            })
          }
        />
      ))}
      {options.length < MAX_OPTION_COUNT && (
        <Button
          icon={Plus}
          variant="plain"
          isCompact
          label={t('tests.option.add')}
          onPress={() =>
            applyChanges({
              options: [...options, { text: '', isCorrect: false }],
            })
          }
          style={styles.addOption}
        />
      )}
      <Divider />
      <View>
        <SwitchRow
          label={t('tests.question.multi')}
          value={question.multi}
          onChange={multi => applyChanges(setMulti(question, multi))}
        />
        <View style={styles.points}>
          <AppText weight="medium" aria-hidden>
            {t('tests.question.points')}
          </AppText>
          <Stepper
            label={t('tests.question.points')}
            value={question.points}
            min={1}
            isInvalid={error === 'invalid_points'}
            onChange={points => applyChanges({ points })}
          />
        </View>
      </View>
      {error === 'invalid_points' && (
        <AppText variant="caption" color="error" role="alert">
          {t('tests.problems.invalid_points')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderColor: colors.brand,
  },
  invalidCard: { borderColor: colors.error },
  banner: { marginTop: spacing.xs },
  text: {
    minHeight: sizes.touchTarget,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: spacing.xs,
    lineHeight: 22,
    fontFamily: fonts.semibold,
    textAlignVertical: 'top',
  },
  addOption: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    marginVertical: -spacing.xs,
  },
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
