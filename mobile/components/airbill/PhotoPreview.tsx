import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

export function PhotoPreview({ uri }: { uri: string }): ReactElement {
  return (
    <View className="overflow-hidden rounded-xl bg-well">
      {/* A label shows a buyer's address, so the image library may keep no copy of its own. */}
      <Image
        source={{ uri }}
        accessibilityLabel={t('fulfil.file.preview')}
        contentFit="contain"
        cachePolicy="none"
        style={{ height: 180 }}
      />
    </View>
  );
}
