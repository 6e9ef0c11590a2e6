import type { ReactElement } from 'react';
import { formatNumber } from '../../i18n/format';
import { AppText } from '../AppText';

export interface ScoreTextProps {
  value: number | null;
  total?: number;
  variant?: 'header' | 'rowTitle';
}

/** `14 / 20`, with the total de-emphasised. */
export function ScoreText({
  value,
  total,
  variant = 'rowTitle',
}: ScoreTextProps): ReactElement {
  return (
    <AppText variant={variant} weight="bold">
      {value === null ? '–' : formatNumber(value)}
      {total !== undefined && (
        <AppText variant="caption" weight="medium" color="textSecondary">
          {` / ${formatNumber(total)}`}
        </AppText>
      )}
    </AppText>
  );
}
