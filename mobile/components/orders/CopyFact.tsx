import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { t } from '@/i18n';
import { copyText } from '@/services/clipboard';

/** A value that is needed in another app. It has no icon, which leaves an email room to stay on one line. */
export function CopyFact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="-my-0.5 flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="caption" colour="muted">
          {label}
        </Text>
        <Text variant="value" selectable>
          {value}
        </Text>
      </View>
      <IconButton
        icon="copy-outline"
        variant="soft"
        label={t('orders.copy.label', { what: label.toLowerCase() })}
        onPress={() => void copyText(label, value)}
      />
    </View>
  );
}
