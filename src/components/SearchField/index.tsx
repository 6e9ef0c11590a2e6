import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={200}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" />}
      trailing={
        value ? (
          <IconButton
            icon={X}
            variant="plain"
            label={t('common.actions.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
