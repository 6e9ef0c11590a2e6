import type { FlashListRef } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type InstitutionSearch,
  type Institution,
} from '../../hooks/queries/institutions';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Card, CardSegment } from '../Card';
import { QueryView } from '../QueryView';
import { ScreenList } from '../ScreenList';
import { InstitutionOption } from './InstitutionOption';
import { MissingInstitutionCard } from './MissingInstitutionCard';

export interface InstitutionListProps {
  search: InstitutionSearch;
  searchText: string;
  selectedId: string | null;
  onSelect(institution: Institution | null): void;
}

export function InstitutionList({
  search,
  searchText,
  selectedId,
  onSelect,
}: InstitutionListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Institution>>(null);
  const { data, error, refetch, hasNextPage, isFetchNextPageError } = search;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function loadNextPage(): void {
    if (hasNextPage && !search.isFetchingNextPage) {
      void search.fetchNextPage();
    }
  }

  // Without a search it leads the list, whose end may be hundreds of pages away.
  const independentOption = (
    <Card isFlush>
      <InstitutionOption
        institution={null}
        isSelected={selectedId === null}
        onSelect={onSelect}
      />
    </Card>
  );

  function renderFooter(hasMatches: boolean): ReactElement {
    if (hasNextPage) {
      return (
        <Button
          variant="plain"
          icon={isFetchNextPageError ? RefreshCw : undefined}
          label={t(
            isFetchNextPageError
              ? 'common.actions.retry'
              : 'institutions.loadMore',
          )}
          isLoading={search.isFetchingNextPage}
          onPress={loadNextPage}
        />
      );
    }
    return (
      <>
        <MissingInstitutionCard
          searchText={searchText}
          hasMatches={hasMatches}
        />
        {searchText ? independentOption : null}
      </>
    );
  }

  return (
    <QueryView
      query={{ data, refetch, error: isFetchNextPageError ? null : error }}
      errorTitle={t('institutions.loadFailed')}
    >
      {institutions => (
        <ScreenList
          ref={listRef}
          data={institutions}
          extraData={selectedId}
          keyExtractor={institution => institution.id}
          renderItem={({ item, index }) => (
            <CardSegment index={index} count={institutions.length}>
              <InstitutionOption
                institution={item}
                isSelected={item.id === selectedId}
                onSelect={onSelect}
              />
            </CardSegment>
          )}
          onRefresh={refetch}
          onEndReached={isFetchNextPageError ? undefined : loadNextPage}
          onEndReachedThreshold={1.5}
          ListHeaderComponent={searchText ? null : independentOption}
          ListFooterComponent={
            <View
              style={[
                styles.footer,
                institutions.length > 0 && styles.footerBelowRows,
              ]}
            >
              {renderFooter(institutions.length > 0)}
            </View>
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  footerBelowRows: { paddingTop: spacing.md },
});
