import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

/** Phrases joined by dots. A line breaks between them, and not inside a seat range or an order number. */
export function Phrases({ of, ...look }: { of: string[] } & ComponentProps<typeof Text>): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      {of.map((phrase, index) => (
        <Text key={index} className="shrink" {...look}>
          {index < of.length - 1 ? `${phrase} · ` : phrase}
        </Text>
      ))}
    </View>
  );
}
