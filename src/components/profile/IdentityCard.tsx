import BadgeCheck from 'lucide-react-native/icons/badge-check';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useVerificationMutation,
  type Profile,
} from '../../hooks/queries/profile';
import { formatDate } from '../../i18n/format';
import { showToast } from '../../store/toast';
import { createStyles, radius, spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconTile } from '../IconTile';
import { PhotoUploadButton } from '../media/PhotoUploadButton';

const STATUS_TONES: Record<Profile['verification'], Tone> = {
  none: 'neutral',
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
};

function DocumentUpload({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const verification = useVerificationMutation();
  return (
    <PhotoUploadButton
      variant="secondary"
      label={label}
      isSaving={verification.isPending}
      onUploaded={media =>
        verification.mutate(media.id, {
          onSuccess: () => showToast(t('profile.verification.sent')),
        })
      }
    />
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
