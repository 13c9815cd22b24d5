export { ListingForm as default } from '@/components/listingForm/ListingForm';
