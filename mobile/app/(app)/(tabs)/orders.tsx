export { OrderQueue as default } from '@/components/orders/OrderQueue';
