import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useConversationQuery } from '../../hooks/queries/chat';
import { formatPersonName } from '../../i18n/format';
import { createStyles, radius, spacing } from '../../theme';
import { callColors } from '../../theme/calls';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

export interface CallPeerProps {
  conversationId: string;
  /** Shows a small plate instead of the portrait, over the peer's video. */
  isCompact?: boolean;
  /** The call's status. */
  children: ReactNode;
}

export function CallPeer({
  conversationId,
  isCompact,
  children,
}: CallPeerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const peer = useConversationQuery({ conversationId }).data?.peer;
  const name = peer ? formatPersonName(peer) : t('calls.unknownPeer');

  if (isCompact) {
    return (
      <View style={styles.plate}>
        <AppText variant="rowTitle" role="heading" numberOfLines={1}>
          {name}
        </AppText>
        {children}
      </View>
    );
  }
  return (
    <View style={styles.portrait}>
      <View style={[styles.ring, styles.outerRing]}>
        <View style={styles.ring}>
          <Avatar
            person={peer ?? { id: conversationId, fullName: '' }}
            size={Math.min(128, height * 0.14)}
          />
        </View>
      </View>
      <AppText
        variant="pageTitle"
        role="heading"
        align="center"
        numberOfLines={2}
      >
        {name}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  plate: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  portrait: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    // Keeps the status clear of the self view.
    paddingBottom: '36%',
  },
  ring: {
    padding: spacing.md,
    borderRadius: radius.round,
    backgroundColor: callColors.ring,
  },
  outerRing: { padding: spacing.lg, marginBottom: spacing.sm },
}));
