export { PayoutListScreen as default } from '@/components/payments/PayoutListScreen';
