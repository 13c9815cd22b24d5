import { orderAllows, type Order, type TicketType } from '@ticket-inventory/core';
import { Redirect } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { OrderRoute } from '@/components/orders/OrderRoute';
import { fulfilPath } from '@/components/orders/orderText';
import { RivalNotice, TakeOverButton } from '@/components/orders/TakeOver';
import { ActionBar, Screen, ScrollBody } from '@/components/ui';
import { useClaim, type Claiming } from '@/hooks/fulfilment/useClaim';
import { useDraft, type Work } from '@/hooks/fulfilment/useDraft';
import { Outcome } from './Outcome';
import { WorkHeader } from './WorkHeader';

export interface FormProps {
  work: Work;
  claiming: Claiming;
}

interface FulfilScreenProps {
  method: TicketType;
  form: ComponentType<FormProps>;
}

/** What the three ways to fulfil share. It follows the order, so a colleague's delivery or a refusal changes it at once. */
export function FulfilScreen({ method, form }: FulfilScreenProps): ReactElement {
  return (
    <OrderRoute>
      {(order) =>
        order.fulfilment.method === method ? (
          <Screen>
            <WorkHeader order={order} />
            {orderAllows(order, 'fulfil') ? (
              <Working key={order.id} order={order} form={form} />
            ) : (
              <Outcome order={order} />
            )}
          </Screen>
        ) : (
          <Redirect href={fulfilPath(order)} />
        )
      }
    </OrderRoute>
  );
}

function Working({ order, form: Form }: { order: Order; form: ComponentType<FormProps> }): ReactElement | null {
  const claiming = useClaim(order);
  const work = useDraft(order);
  if (order.claim && claiming.standing === 'theirs') {
    return (
      <>
        <ScrollBody>
          <RivalNotice claim={order.claim} />
        </ScrollBody>
        <ActionBar>
          <TakeOverButton orderId={order.id} claim={order.claim} />
        </ActionBar>
      </>
    );
  }
  return work && <Form work={work} claiming={claiming} />;
}
