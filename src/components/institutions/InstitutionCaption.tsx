import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfileQuery } from '../../hooks/queries/profile';
import { AppText } from '../AppText';
import { InstitutionLogo } from '../InstitutionLogo';

/** The teacher's institution in one line, under a header's title. */
export function InstitutionCaption(): ReactElement | null {
  const institution = useProfileQuery().data?.institution;
  return institution ? (
    <View style={styles.row}>
      <InstitutionLogo institution={institution} size={20} />
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.name}
      >
        {institution.name}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
