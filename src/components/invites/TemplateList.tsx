import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useTemplateListQuery,
  type InviteTemplate,
} from '../../hooks/queries/invites';
import { requireOnline } from '../../services/requireOnline';
import { useTemplateChoice } from '../../store/inviteTemplate';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { CardSegment } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RowWithAction } from '../RowWithAction';
import { SectionHeader } from '../SectionHeader';
import { SkeletonRows } from '../Skeleton';
import { Touchable } from '../Touchable';

export interface TemplateListProps {
  inviteCode: string;
  selectedId: string | undefined;
}

/** Chooses the invitation's template. If the list fails to load, the rest of Invite still works. */
export function TemplateList({
  inviteCode,
  selectedId,
}: TemplateListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: templates, error, refetch } = useTemplateListQuery();
  const openEditor = requireOnline((template?: InviteTemplate) =>
    navigation.navigate('InviteTemplateEditor', { inviteCode, template }),
  );
  return (
    <>
      <SectionHeader
        title={t('invites.templates.title')}
        action={
          <IconButton
            icon={Plus}
            label={t('invites.templates.add')}
            onPress={openEditor}
          />
        }
      />
      {!templates &&
        (error ? (
          <Banner
            icon={CircleAlert}
            tone="error"
            text={t('invites.templates.loadFailed')}
            action={{ label: t('common.actions.retry'), onPress: refetch }}
          />
        ) : (
          <SkeletonRows count={3} />
        ))}
      {templates?.length === 0 && (
        <AppText color="textSecondary">{t('invites.templates.empty')}</AppText>
      )}
      <View>
        {templates?.map((template, index) => {
          const isSelected = template.id === selectedId;
          return (
            <CardSegment
              key={template.id}
              index={index}
              count={templates.length}
            >
              <RowWithAction
                icon={Pencil}
                label={t('invites.templates.edit', { name: template.name })}
                onPress={() => openEditor(template)}
              >
                <Touchable
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() =>
                    useTemplateChoice.setState({ templateId: template.id })
                  }
                  style={styles.option}
                >
                  <Icon
                    icon={isSelected ? CircleDot : Circle}
                    size={22}
                    color={isSelected ? 'brand' : 'textSecondary'}
                  />
                  <View style={styles.name}>
                    <AppText
                      weight={isSelected ? 'semibold' : 'medium'}
                      numberOfLines={2}
                      style={styles.nameText}
                    >
                      {template.name}
                    </AppText>
                    {template.isPromo && (
                      <Chip
                        tone="warning"
                        icon={Tag}
                        label={t('invites.templates.promo')}
                      />
                    )}
                  </View>
                </Touchable>
              </RowWithAction>
            </CardSegment>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  nameText: { flexShrink: 1 },
});
