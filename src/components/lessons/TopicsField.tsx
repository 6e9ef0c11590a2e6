import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { Form } from '../../hooks/useForm';
import {
  MAX_TOPIC_COUNT,
  type LessonValues,
} from '../../services/lessons/lessonValues';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

export interface TopicsFieldProps {
  form: Form<LessonValues>;
}

/** One input per topic, followed by an empty input that adds the next one. */
export function TopicsField({ form }: TopicsFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);
  const { topics } = form.values;
  const hasEmptyInput = topics.at(-1) !== '' && topics.length < MAX_TOPIC_COUNT;
  const rows = hasEmptyInput ? [...topics, ''] : topics;

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('lessons.fields.topics')}</AppText>
      {rows.map((topic, index) => (
        <TextField
          key={index}
          ref={input => {
            inputs.current[index] = input;
          }}
          isLabelHidden
          label={t('lessons.editor.topic', { position: index + 1 })}
          placeholder={t('lessons.editor.addTopic')}
          value={topic}
          error={
            form.submitCount > 0
              ? form.getFieldMeta(`topics.${index}`).error
              : undefined
          }
          returnKeyType="next"
          submitBehavior={index < rows.length - 1 ? 'submit' : 'blurAndSubmit'}
          onChangeText={text => form.setFieldValue(`topics.${index}`, text)}
          onSubmitEditing={() => inputs.current[index + 1]?.focus()}
          trailing={
            topic ? (
              <IconButton
                icon={X}
                variant="plain"
                label={t('lessons.editor.removeTopic', { position: index + 1 })}
                onPress={() =>
                  form.setFieldValue(
                    'topics',
                    topics.filter((_, other) => other !== index),
                  )
                }
              />
            ) : undefined
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
