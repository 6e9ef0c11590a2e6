import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { BrandPreview } from '../../components/institutions/BrandPreview';
import { InstitutionList } from '../../components/institutions/InstitutionList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import {
  invalidateInstitutions,
  useInstitutionSearch,
  type Institution,
} from '../../hooks/queries/institutions';
import {
  useProfileMutation,
  useProfileQuery,
} from '../../hooks/queries/profile';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { showErrorToast } from '../../i18n/errors';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/ApiError';
import { requireOnline } from '../../services/requireOnline';
import { showToast } from '../../store/toast';
import { sizes, spacing, ThemeProvider } from '../../theme';

const SEARCH_DELAY_MS = 150;

export function InstitutionPickerScreen({
  navigation,
}: RootScreenProps<'InstitutionPicker'>): ReactElement {
  const { t } = useTranslation();
  const profile = useProfileQuery().data;
  const mutation = useProfileMutation();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const search = useInstitutionSearch(searchText);
  // Undefined until a row is tapped. Null is an independent teacher.
  const [selection, setSelection] = useState<Institution | null>();
  const previewed =
    selection === undefined ? (profile?.institution ?? null) : selection;

  function selectInstitution(institution: Institution | null): void {
    Keyboard.dismiss();
    setSelection(institution);
  }

  function handleSaveError(error: Error): void {
    if (hasErrorCode(error, 'not_found')) {
      showToast(t('institutions.unavailable'), 'error');
      setSelection(undefined);
      void invalidateInstitutions();
    } else {
      showErrorToast(error);
    }
  }

  function saveSelection(): void {
    mutation.mutate(
      { institutionId: previewed?.id ?? null },
      {
        onSuccess: () => {
          showToast(t('common.saved'));
          navigation.goBack();
        },
        onError: handleSaveError,
      },
    );
  }

  return (
    <ThemeProvider brandColor={previewed?.color ?? null}>
      <Screen
        header={<StackHeader title={t('institutions.choose')} />}
        footer={
          // The keyboard leaves a small phone room for the results only. A tap on a row closes it.
          !isKeyboardVisible && (
            <Button
              label={t('institutions.confirm')}
              isDisabled={selection === undefined}
              isLoading={mutation.isPending}
              onPress={requireOnline(saveSelection)}
            />
          )
        }
      >
        <View style={styles.controls}>
          {!isKeyboardVisible && !search.isLoadingError && (
            <BrandPreview institution={previewed} />
          )}
          <SearchField
            label={t('institutions.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
        <InstitutionList
          search={search}
          searchText={searchText}
          selectedId={previewed?.id ?? null}
          onSelect={selectInstitution}
        />
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
});
