export { RulesScreen as default } from '@/components/pricing/RulesScreen';
