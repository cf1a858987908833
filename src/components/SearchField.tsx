import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      frameStyle={styles.frame}
      leading={<Icon icon={Search} size={18} color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            variant="plain"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ frame: { paddingRight: 0 } });
