export { UnsentScreen as default } from '@/components/edits/UnsentScreen';
