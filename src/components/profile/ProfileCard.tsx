import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Profile } from '../../hooks/queries/profile';
import { formatPersonName } from '../../i18n/format';
import { requireOnline } from '../../services/requireOnline';
import { createStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { InstitutionLogo } from '../InstitutionLogo';

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { institution } = profile;
  return (
    <Card isFlush>
      {institution && (
        <View style={styles.band}>
          <InstitutionLogo institution={institution} size={40} />
          <AppText
            variant="rowTitle"
            color="onBrandSolid"
            numberOfLines={3}
            style={styles.text}
          >
            {institution.name}
          </AppText>
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.person}>
          <Avatar person={profile} size={68} />
          <View style={styles.text}>
            <AppText variant="header">{formatPersonName(profile)}</AppText>
            {profile.specialty ? (
              <AppText color="textSecondary">{profile.specialty}</AppText>
            ) : null}
          </View>
        </View>
        {profile.bio ? <AppText>{profile.bio}</AppText> : null}
        {!profile.isProfileComplete && (
          <Button
            label={t('profile.complete')}
            isCompact
            onPress={requireOnline(() => navigation.navigate('ProfileEditor'))}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.brandSolid,
  },
  body: { gap: spacing.md, padding: spacing.lg },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
}));
