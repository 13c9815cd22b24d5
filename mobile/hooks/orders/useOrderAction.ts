import type { CallAnswer, CallName, OrderDetail } from '@ticket-inventory/core';
import { useRef, useState } from 'react';
import { useWrite, type WriteInput } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { api, CallFailure } from '@/services/api';
import { absorbWrite } from '@/services/queries/client';

type OrderCall = { [Name in CallName]: CallAnswer<Name> extends OrderDetail ? Name : never }[CallName];

export interface ActionProgress {
  busy: boolean;
  /** The answer was lost, and the order is being read to learn what happened. */
  checking: boolean;
  failure: CallFailure | null;
}

export interface OrderAction<Name extends OrderCall> extends ActionProgress {
  /** Resolves to the changed order, or to null if it did not change. `tookEffect` judges that after a lost answer. */
  run: (input: WriteInput<Name>, tookEffect: (order: OrderDetail) => boolean) => Promise<OrderDetail | null>;
}

const AT_REST: ActionProgress = { busy: false, checking: false, failure: null };

/** A write to one order that a double tap cannot repeat and a lost answer does not leave in doubt. */
export function useOrderAction<Name extends OrderCall>(name: Name, orderId: string): OrderAction<Name> {
  const write = useWrite(name);
  const [progress, setProgress] = useState(AT_REST);
  // A second tap can arrive before the button has been redrawn as busy.
  const running = useRef(false);

  const run: OrderAction<Name>['run'] = async (input, tookEffect) => {
    if (running.current) return null;
    running.current = true;
    setProgress({ ...AT_REST, busy: true });
    const outcome = await (write.mutateAsync(input) as Promise<OrderDetail>).catch((failure: CallFailure) => {
      if (!failure.inconclusive) return failure;
      setProgress({ ...AT_REST, busy: true, checking: true });
      return readBack(name, orderId, tookEffect);
    });
    running.current = false;
    const failed = outcome instanceof Error;
    setProgress({ ...AT_REST, failure: failed ? outcome : null });
    return failed ? null : outcome;
  };

  return { ...progress, run };
}

async function readBack(
  name: OrderCall,
  id: string,
  tookEffect: (order: OrderDetail) => boolean,
): Promise<OrderDetail | CallFailure> {
  const order = await api.call('readOrder', { params: { id } }).catch(() => null);
  if (order) absorbWrite(name, order);
  if (order && tookEffect(order)) return order;
  const message = t(order ? 'orders.actions.notDone' : 'orders.actions.unknown');
  return new CallFailure({ status: 0, code: 'unreachable', message });
}
