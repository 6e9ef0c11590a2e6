import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import { ScreenBanner } from '../Banner';
import { getStoredDraftName } from './editor/useEditorStore';

export interface UnsavedTestBannerProps {
  courseId: string;
  onOpen(): void;
}

/** Points to a new test that an app kill interrupted. It reads the device on mount. */
export function UnsavedTestBanner({
  courseId,
  onOpen,
}: UnsavedTestBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { restored } = useStoredDraft(getStoredDraftName(courseId));
  return restored ? (
    <ScreenBanner
      icon={RotateCcw}
      text={t('tests.unsaved.text')}
      action={{ label: t('tests.unsaved.action'), onPress: onOpen }}
    />
  ) : null;
}
