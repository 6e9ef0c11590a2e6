import BadgeCheck from 'lucide-react-native/icons/badge-check';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePhotoUpload } from '../../hooks/media/usePhotoUpload';
import {
  useVerificationMutation,
  type Profile,
} from '../../hooks/queries/profile';
import { formatDate } from '../../i18n/format';
import { requireOnline } from '../../services/requireOnline';
import { showToast } from '../../store/toast';
import { createStyles, radius, spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconTile } from '../IconTile';
import { PhotoSourceSheet } from '../media/PhotoSourceSheet';

const STATUS_TONES: Record<Profile['verification'], Tone> = {
  none: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
};

function DocumentUpload({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photoUpload = usePhotoUpload();
  const verification = useVerificationMutation();
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        label={label}
        isLoading={photoUpload.progress !== null || verification.isPending}
        onPress={requireOnline(() => setIsSheetVisible(true))}
      />
      <PhotoSourceSheet
        photoUpload={photoUpload}
        isVisible={isSheetVisible}
        title={label}
        onClose={() => setIsSheetVisible(false)}
        onUploaded={media =>
          verification.mutate(media.id, {
            onSuccess: () => showToast(t('profile.verification.sent')),
          })
        }
      />
    </>
  );
}

export function IdentityCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = profile.verification;
  const tone = STATUS_TONES[status];
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={status === 'verified' ? BadgeCheck : IdCard}
          tone={tone}
        />
        <View style={styles.heading}>
          <AppText variant="rowTitle" role="heading">
            {t('profile.verification.title')}
          </AppText>
          <Chip
            label={t(`profile.verification.status.${status}`)}
            tone={tone}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        {t(`profile.verification.message.${status}`, {
          date: formatDate(profile.verificationSubmittedAt ?? undefined),
          reason: profile.verificationRejectionReason,
        })}
      </AppText>
      {status === 'pending' && (
        <View style={styles.steps}>
          <View style={[styles.step, styles.completedStep]} />
          <View style={[styles.step, styles.completedStep]} />
          <View style={styles.step} />
        </View>
      )}
      {status === 'none' && (
        <DocumentUpload label={t('profile.verification.upload')} />
      )}
      {status === 'rejected' && (
        <DocumentUpload label={t('profile.verification.uploadAgain')} />
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: {
    flex: 1,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: colors.skeleton,
  },
  completedStep: { backgroundColor: colors.warning },
}));
