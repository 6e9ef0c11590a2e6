import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfileQuery } from '../../hooks/queries/profile';
import { requireOnline } from '../../services/requireOnline';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { InstitutionLogo } from '../InstitutionLogo';
import { NotificationBell } from '../notifications/NotificationBell';
import { SkeletonBlock } from '../Skeleton';

// The width that the logo, chevron, bell and gaps take from the bar.
const RESERVED_WIDTH = 194;

/** Measuring the text instead would change the layout after the first frame. */
function estimateTitleWidth(title: string): number {
  const meanCharacterWidth = /[а-я]/i.test(title) ? 9.6 : 8.4;
  return title.length * meanCharacterWidth;
}

/** The institution selector and the bell, at the top of Courses. */
export function BrandBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile, isPending } = useProfileQuery();
  const institution = profile?.institution ?? null;
  const title = institution?.name ?? t('common.appName');
  const caption = institution ? profile?.fullName : t('institutions.choose');
  const { width, fontScale } = useWindowDimensions();
  // A long name takes the caption's line instead of being truncated.
  const isTitleLong =
    estimateTitleWidth(title) * fontScale > width - RESERVED_WIDTH;
  return (
    <View style={styles.bar}>
      {isPending ? (
        <Card style={styles.selector}>
          <SkeletonBlock width={44} height={44} cornerRadius={radius.control} />
          <SkeletonBlock width="55%" />
        </Card>
      ) : (
        <Card
          onPress={requireOnline(() =>
            navigation.navigate('InstitutionPicker'),
          )}
          accessibilityLabel={
            institution
              ? t('institutions.change', { name: institution.name })
              : t('institutions.choose')
          }
          style={styles.selector}
        >
          <InstitutionLogo institution={institution} size={44} />
          <View style={styles.text}>
            <AppText
              variant={isTitleLong ? 'label' : 'rowTitle'}
              weight="semibold"
              numberOfLines={isTitleLong ? 2 : 1}
            >
              {title}
            </AppText>
            {caption && !isTitleLong ? (
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={institution ? 1 : undefined}
              >
                {caption}
              </AppText>
            ) : null}
          </View>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Card>
      )}
      <NotificationBell />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.gutter,
  },
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 6,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
