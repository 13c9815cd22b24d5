import type { Order } from '@ticket-inventory/core';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { rowOf, seatRangeOf, ticketsOf } from './orderText';

/** "2 tickets · Sec 112 · Row F · Seats 1–2". Where that is too long, the seats move to the next line as one. */
export function Seating({ order, ...look }: { order: Order } & ComponentProps<typeof Text>): ReactElement {
  const seats = seatRangeOf(order);
  const parts = [`${ticketsOf(order)} · ${rowOf(order)}${seats && ' · '}`, seats].filter(Boolean);
  return (
    <View className="flex-row flex-wrap">
      {parts.map((part, index) => (
        <Text key={index} variant="smallStrong" className="shrink" {...look}>
          {part}
        </Text>
      ))}
    </View>
  );
}
