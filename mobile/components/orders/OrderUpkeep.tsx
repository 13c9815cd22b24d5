import { useOrderUpkeep } from '@/hooks/orders/useOrderUpkeep';

/** A component of its own, so that a change of orders does not redraw the layout that holds it. */
export function OrderUpkeep(): null {
  useOrderUpkeep();
  return null;
}
