import type { ReactElement } from 'react';
import { OrderScreen } from '@/components/order-detail/OrderScreen';
import { OrderRoute } from '@/components/orders/OrderRoute';

export default function OrderPage(): ReactElement {
  return <OrderRoute>{(order) => <OrderScreen key={order.id} order={order} />}</OrderRoute>;
}
