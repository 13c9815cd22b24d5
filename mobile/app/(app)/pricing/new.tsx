export { RuleForm as default } from '@/components/pricing/RuleForm';
