import type { OrderDetail } from '@ticket-inventory/core';
import { useState } from 'react';
import { useOrderAction, type ActionProgress } from '@/hooks/orders/useOrderAction';
import type { WriteInput } from '@/hooks/useWrite';
import { haptics } from '@/services/haptics';

type FulfillingWrite = 'fulfilOrder' | 'createAirbill';

interface Delivery<Name extends FulfillingWrite> extends ActionProgress {
  /** The button has been pressed, so what is wrong with the input may now be shown. */
  tried: boolean;
  /** Takes null while the input has a problem. */
  submit: (input: WriteInput<Name> | null) => Promise<OrderDetail | null>;
}

export function useDelivery<Name extends FulfillingWrite>(name: Name, orderId: string): Delivery<Name> {
  const { run, ...progress } = useOrderAction(name, orderId);
  const [tried, setTried] = useState(false);
  const submit: Delivery<Name>['submit'] = async (input) => {
    setTried(true);
    if (!input) haptics.failure();
    const order = input && (await run(input, ({ state }) => state === 'fulfilled' || state === 'completed'));
    if (order) haptics.success();
    return order;
  };
  return { ...progress, tried, submit };
}
