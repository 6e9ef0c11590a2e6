import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDateTime } from '../../i18n/format';
import {
  listChangedFields,
  mergeValues,
  type LessonField,
  type LessonValues,
} from '../../services/lessons/lessonValues';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';

function formatField(values: LessonValues, field: LessonField): string {
  switch (field) {
    case 'scheduledAt':
      return values.scheduledAt ? formatDateTime(values.scheduledAt) : '';
    case 'topics':
      return values.topics.join('\n').trim();
    default:
      return values[field];
  }
}

interface VersionOptionProps {
  label: string;
  text: string;
  isSelected: boolean;
  onPress(): void;
}

function VersionOption({
  label,
  text,
  isSelected,
  onPress,
}: VersionOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'brand' : 'textSecondary'}
      />
      <View style={styles.optionText}>
        <AppText variant="label" weight="semibold">
          {label}
        </AppText>
        <AppText color={text ? 'text' : 'textSecondary'}>
          {text || t('lessons.conflict.blank')}
        </AppText>
      </View>
    </Touchable>
  );
}

export interface ConflictSheetProps {
  /** The values that this device's edit started from. */
  base: LessonValues;
  local: LessonValues;
  remote: LessonValues;
  onResolve(values: LessonValues): void;
  /** Called once the sheet has closed, with whether the teacher confirmed a choice. */
  onHidden(isResolved: boolean): void;
}

/** Lets the teacher choose a version of each differing field. Fields edited here start selected. */
export function ConflictSheet({
  base,
  local,
  remote,
  onResolve,
  onHidden,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [localFields, setLocalFields] = useState(() =>
    listChangedFields(base, local),
  );
  const [isResolved, setIsResolved] = useState<boolean | null>(null);
  // `onResolve` replaces `local` while the sheet is still closing.
  const [initialLocal] = useState(local);

  return (
    <Sheet
      isVisible={isResolved === null}
      title={t('lessons.conflict.title')}
      onClose={() => setIsResolved(false)}
      onHidden={() => onHidden(isResolved === true)}
    >
      <AppText color="textSecondary">{t('lessons.conflict.message')}</AppText>
      {listChangedFields(remote, initialLocal).map(field => (
        <View
          key={field}
          role="radiogroup"
          aria-label={t(`lessons.fields.${field}`)}
          style={styles.group}
        >
          <AppText variant="label" aria-hidden>
            {t(`lessons.fields.${field}`)}
          </AppText>
          <VersionOption
            label={t('lessons.conflict.local')}
            text={formatField(initialLocal, field)}
            isSelected={localFields.includes(field)}
            onPress={() => setLocalFields([...localFields, field])}
          />
          <VersionOption
            label={t('lessons.conflict.remote')}
            text={formatField(remote, field)}
            isSelected={!localFields.includes(field)}
            onPress={() =>
              setLocalFields(localFields.filter(other => other !== field))
            }
          />
        </View>
      ))}
      <Button
        label={t('lessons.conflict.confirm')}
        onPress={() => {
          onResolve(mergeValues(initialLocal, remote, localFields));
          setIsResolved(true);
        }}
      />
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  group: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandSurface },
  optionText: { flex: 1, gap: 2 },
}));
