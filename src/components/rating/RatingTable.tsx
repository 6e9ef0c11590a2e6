import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { RatingRow } from '../../hooks/queries/rating';
import { formatNumber, formatPersonName } from '../../i18n/format';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { RatingColumn, RatingSort } from './sortRating';

const COLUMNS: RatingColumn[] = [
  'rank',
  'student',
  'totalPoints',
  'averageGrade',
];
// The numeric columns have fixed widths.
const MAX_FONT_SCALE = 1.3;
const MAX_HEADER_FONT_SCALE = 1.15;
// With less width for the name, the points and the grade wrap below it.
const MIN_NAME_WIDTH = 112;
const LAST_MEDAL_RANK = 3;

export interface RatingTableHeaderProps {
  sort: RatingSort;
  onPressColumn(column: RatingColumn): void;
}

export function RatingTableHeader({
  sort,
  onPressColumn,
}: RatingTableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {COLUMNS.map(column => {
        const isSorted = column === sort.column;
        const isNumeric = column === 'totalPoints' || column === 'averageGrade';
        const title = t(`rating.columns.${column}`);
        const sortedLabel = t(
          sort.isDescending
            ? 'rating.sortedDescending'
            : 'rating.sortedAscending',
          { title },
        );
        return (
          <Touchable
            key={column}
            aria-label={isSorted ? sortedLabel : title}
            accessibilityHint={t('rating.sortHint')}
            onPress={() => onPressColumn(column)}
            style={[
              styles.headerCell,
              styles[column],
              isNumeric && styles.numericHeaderCell,
            ]}
          >
            <AppText
              variant="chip"
              weight={isSorted ? 'bold' : 'regular'}
              color={isSorted ? 'text' : 'textSecondary'}
              align={isNumeric ? 'right' : 'left'}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.headerText}
            >
              {title}
            </AppText>
            {isSorted && (
              <Icon
                icon={sort.isDescending ? ArrowDown : ArrowUp}
                size={12}
                strokeWidth={2.75}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

export interface RatingTableRowProps {
  row: RatingRow;
  onPress(): void;
}

export function RatingTableRow({
  row,
  onPress,
}: RatingTableRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const name = formatPersonName(row.student);
  const points = formatNumber(row.totalPoints);
  const grade =
    row.averageGrade === null
      ? null
      : formatNumber(row.averageGrade, { min: 1 });
  const hasMedal = row.totalPoints > 0 && row.rank <= LAST_MEDAL_RANK;
  const isLeader = hasMedal && row.rank === 1;
  return (
    <Touchable
      aria-label={t('rating.rowLabel', {
        rank: row.rank,
        name,
        points,
        grade: grade ?? t('rating.noGrade'),
      })}
      onPress={onPress}
      style={[styles.row, styles.bodyRow]}
    >
      <View style={styles.rank}>
        <View
          style={[
            styles.badge,
            hasMedal && styles.medal,
            isLeader && styles.leader,
          ]}
        >
          <AppText
            variant="caption"
            weight="bold"
            color={isLeader ? 'ink' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {row.rank}
          </AppText>
        </View>
      </View>
      <View style={styles.cells}>
        <AppText
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
        >
          {name}
        </AppText>
        <View style={styles.numbers}>
          <AppText
            weight="bold"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.totalPoints, styles.number]}
          >
            {points}
          </AppText>
          <AppText
            color="textSecondary"
            align="right"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.averageGrade, styles.number]}
          >
            {grade ?? '–'}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  bodyRow: { minHeight: sizes.control, paddingVertical: spacing.xs },
  headerCell: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 1,
  },
  numericHeaderCell: { flexWrap: 'nowrap', justifyContent: 'flex-end' },
  headerText: { flexShrink: 1 },
  rank: { width: 52 },
  student: { flex: 1 },
  cells: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { flexGrow: 1, flexShrink: 1 },
  numbers: { flexDirection: 'row' },
  totalPoints: { minWidth: 52 },
  averageGrade: { width: 80, paddingLeft: 6 },
  number: { fontVariant: ['tabular-nums'] },
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  medal: { backgroundColor: colors.skeleton },
  leader: { backgroundColor: colors.gold },
}));
