import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { NoSearchResults } from '../../components/chat/NoSearchResults';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SearchField } from '../../components/SearchField';
import { useChatContactsQuery } from '../../hooks/queries/chat';
import { useLocale } from '../../i18n';
import { formatPersonName } from '../../i18n/format';
import type { RootScreenProps } from '../../navigation/types';
import { sortByName } from '../../utils/sortByName';
import { matchesQuery } from '../../utils/text';

export function NewChatScreen({
  navigation,
}: RootScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useChatContactsQuery();
  const [search, setSearch] = useState('');
  const contacts = useMemo(
    () => sortByName(query.data ?? [], formatPersonName, locale),
    [query.data, locale],
  );
  const matches = contacts.filter(({ fullName, courseTitles }) =>
    matchesQuery([fullName, ...courseTitles].join(' '), search),
  );

  return (
    <Screen header={<StackHeader title={t('chat.newChat.title')} />}>
      <QueryView query={query} errorTitle={t('chat.newChat.loadFailed')}>
        {() =>
          contacts.length === 0 ? (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyState
                icon={Users}
                accentIcons={[UserPlus, MessageCircle]}
                title={t('chat.newChat.emptyTitle')}
                message={t('chat.newChat.emptyMessage')}
              >
                <Button
                  label={t('chat.newChat.openCourses')}
                  onPress={() =>
                    navigation.popTo('Main', { screen: 'Courses' })
                  }
                />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <ScreenList
              data={matches}
              keyExtractor={contact => contact.id}
              onRefresh={query.refetch}
              ListHeaderComponent={
                <SearchField
                  label={t('chat.search.label')}
                  value={search}
                  onChangeText={setSearch}
                />
              }
              ListEmptyComponent={<NoSearchResults />}
              renderItem={({ item, index }) => (
                <CardSegment index={index} count={matches.length}>
                  <ListRow
                    leading={<Avatar person={item} />}
                    title={formatPersonName(item)}
                    subtitle={item.courseTitles.join(' · ')}
                    onPress={() =>
                      navigation.replace('Conversation', { studentId: item.id })
                    }
                  />
                </CardSegment>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
