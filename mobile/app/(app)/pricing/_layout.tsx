export { OwnerStack as default } from '@/components/shell/OwnerStack';
