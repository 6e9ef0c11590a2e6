import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar or a tile. It also makes the title semibold. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. It must not hold another control then. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={isDestructive ? 'error' : 'textSecondary'} />
      )}
      {leading}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            weight={leading ? 'semibold' : 'medium'}
            color={isDestructive ? 'error' : 'text'}
            numberOfLines={leading ? 2 : undefined}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="label"
            weight="regular"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}
          >
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
