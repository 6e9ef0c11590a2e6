import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Touchable } from '../../components/Touchable';
import { uz } from '../../locales/uz';
import type { RootScreenProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';
import { spacing } from '../../theme';

type Topic = keyof typeof uz.help.faq;

const TOPICS = Object.keys(uz.help.faq) as Topic[];

export function HelpScreen({
  navigation,
}: RootScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const [openTopic, setOpenTopic] = useState<Topic | null>(null);
  return (
    <Screen
      header={
        <StackHeader title={t('help.title')} subtitle={t('help.faqTitle')} />
      }
      footer={
        <Button
          icon={MessageSquareText}
          label={t('help.ticket.title')}
          onPress={requireOnline(() => navigation.navigate('SupportTicket'))}
        />
      }
    >
      <ScreenScroll>
        <Card isFlush>
          {TOPICS.map((topic, index) => {
            const isOpen = topic === openTopic;
            return (
              <Fragment key={topic}>
                {index > 0 && <Divider />}
                <Touchable
                  aria-expanded={isOpen}
                  onPress={() => setOpenTopic(isOpen ? null : topic)}
                  style={styles.question}
                >
                  <AppText
                    weight="semibold"
                    color={isOpen ? 'brand' : 'text'}
                    style={styles.questionText}
                  >
                    {t(`help.faq.${topic}.question`)}
                  </AppText>
                  <Icon
                    icon={isOpen ? ChevronUp : ChevronDown}
                    size={18}
                    color="textSecondary"
                  />
                </Touchable>
                {isOpen && (
                  <AppText style={styles.answer}>
                    {t(`help.faq.${topic}.answer`)}
                  </AppText>
                )}
              </Fragment>
            );
          })}
        </Card>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  questionText: { flex: 1 },
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
