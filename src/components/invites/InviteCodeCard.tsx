import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '../../device/DeviceContext';
import type { Course } from '../../hooks/queries/courses';
import { showToast } from '../../store/toast';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { buildJoinUrl } from '../../utils/inviteMessage';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../Sheet';

const MAX_QR_SIZE = 360;
// Scanners need a light margin around the code, in the dark theme too.
const QR_MARGIN = spacing.xl;

function CodeText({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  return (
    <AppText
      variant="pageTitle"
      align="center"
      selectable
      maxFontSizeMultiplier={1}
      style={styles.code}
    >
      {code}
    </AppText>
  );
}

export interface InviteCodeCardProps {
  course: Course;
  /** A further action on the code. */
  children: ReactNode;
}

export function InviteCodeCard({
  course,
  children,
}: InviteCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { apiUrl, sharing } = useDevice();
  const { width } = useWindowDimensions();
  const [isQrVisible, setIsQrVisible] = useState(false);

  function copyCode(): void {
    sharing.copyText(course.inviteCode);
    showToast(t('invites.code.copied'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.panel}>
        <AppText variant="label" color="brand" align="center">
          {t('invites.code.label')}
        </AppText>
        <CodeText code={course.inviteCode} />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          isCompact
          icon={Copy}
          label={t('invites.code.copy')}
          onPress={copyCode}
          style={styles.button}
        />
        <Button
          variant="secondary"
          isCompact
          icon={QrCode}
          label={t('invites.code.showQr')}
          onPress={() => setIsQrVisible(true)}
          style={styles.button}
        />
      </View>
      {children}
      <Sheet
        isVisible={isQrVisible}
        title={course.title}
        onClose={() => setIsQrVisible(false)}
      >
        <View
          accessible
          role="img"
          aria-label={t('invites.code.qrLabel')}
          style={styles.qrCode}
        >
          <QRCode
            value={buildJoinUrl(apiUrl, course.inviteCode)}
            size={Math.min(width - 2 * (sizes.gutter + QR_MARGIN), MAX_QR_SIZE)}
            color={colors.ink}
            backgroundColor={colors.white}
          />
        </View>
        <CodeText code={course.inviteCode} />
        <AppText color="textSecondary" align="center">
          {t('invites.code.qrHint')}
        </AppText>
      </Sheet>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  panel: {
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.brandSurface,
  },
  code: { fontSize: 30, lineHeight: 40, letterSpacing: 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
  qrCode: {
    alignSelf: 'center',
    padding: QR_MARGIN,
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
}));
