import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { t } from '@/i18n';
import { usePalette } from '@/theme/usePalette';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchBoxProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-card pl-3.5 pr-1">
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.4}
        className="min-h-[46px] min-w-0 flex-1 font-medium text-[16px] text-ink web:outline-none web:placeholder-shown:text-ink"
      />
      {!!value && <IconButton icon="close-circle" label={t('common.clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}
