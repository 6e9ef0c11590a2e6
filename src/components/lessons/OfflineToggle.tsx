import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OfflineLesson } from '../../hooks/lessons/useOfflineLesson';
import { sizes } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICONS = {
  none: { icon: CircleArrowDown, color: 'textSecondary' },
  downloading: { icon: CircleStop, color: 'brand' },
  failed: { icon: CircleAlert, color: 'error' },
  saved: { icon: CircleCheck, color: 'success' },
} as const;

export interface OfflineToggleProps {
  lessonTitle: string;
  offline: OfflineLesson;
}

/** The "Save offline" toggle of a plan row. After a failed download it retries instead. */
export function OfflineToggle({
  lessonTitle,
  offline,
}: OfflineToggleProps): ReactElement {
  const { t } = useTranslation();
  const { status } = offline;
  const controlProps =
    status === 'failed'
      ? { 'aria-label': t('common.actions.retry'), onPress: offline.retry }
      : ({
          role: 'switch',
          'aria-checked': status !== 'none',
          'aria-label': t('lessons.offline.toggleLabel', {
            title: lessonTitle,
          }),
          onPress: offline.toggle,
        } as const);
  return (
    <Touchable {...controlProps} style={styles.toggle}>
      <Icon {...ICONS[status]} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 2,
  },
});
