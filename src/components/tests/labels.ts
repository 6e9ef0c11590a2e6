import type { TestSummary } from '../../hooks/queries/tests';
import { i18n } from '../../i18n';
import { formatDateTime, formatNumber } from '../../i18n/format';
import { getPhaseChangeTime } from '../../services/testPhase';
import { MAX_TITLE_LENGTH } from './limits';

function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

function formatPoints(points: number): string {
  const count = Number(points.toFixed(2));
  return i18n.t('tests.pointCount', { count, value: formatNumber(count) });
}

/** `12 ta savol · 20 ball`. */
export function formatTestSize({
  questionCount,
  maxScore,
}: Pick<TestSummary, 'questionCount' | 'maxScore'>): string {
  return [
    i18n.t('tests.questionCount', { count: questionCount }),
    formatPoints(maxScore),
  ]
    .map(preventWrapping)
    .join(' · ');
}

export function formatCopyTitle(title: string): string {
  const suffix = i18n.t('tests.duplicate.suffix');
  return (
    [...title].slice(0, MAX_TITLE_LENGTH - suffix.length).join('') + suffix
  );
}

export function formatTestStatus(
  test: Pick<TestSummary, 'phase' | 'questionCount' | 'maxScore'>,
): string {
  return `${i18n.t(`tests.phases.${test.phase}`)} · ${formatTestSize(test)}`;
}

export function formatQuestionKind(isMulti: boolean, points: number): string {
  return `${i18n.t(isMulti ? 'tests.question.multi' : 'tests.question.single')} · ${formatPoints(points)}`;
}

/** `Yopiladi: Bugun, 18:00`, or null if the phase of `test` will not change by itself. */
export function formatPhaseChange(test: TestSummary): string | null {
  const changeTime = getPhaseChangeTime(test);
  const key = test.phase === 'open' ? 'tests.closesAt' : 'tests.opensAt';
  return changeTime && i18n.t(key, { date: formatDateTime(changeTime) });
}
