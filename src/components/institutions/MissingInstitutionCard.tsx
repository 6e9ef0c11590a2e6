import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

export interface MissingInstitutionCardProps {
  searchText: string;
  hasMatches: boolean;
}

/** Offers to send the searched name to support. It is compact, to fit above the keyboard. */
export function MissingInstitutionCard({
  searchText,
  hasMatches,
}: MissingInstitutionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTicket(): void {
    navigation.navigate('SupportTicket', {
      subject: t('institutions.missing.ticketSubject'),
      text: t('institutions.missing.ticketText', { name: searchText }),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={SearchX} />
        <View style={styles.text}>
          <AppText variant="rowTitle" role="heading">
            {t(
              hasMatches
                ? 'institutions.missing.notListed'
                : 'institutions.missing.noMatch',
            )}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('institutions.missing.message')}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        isCompact
        icon={Send}
        label={t('institutions.missing.send')}
        onPress={openTicket}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
