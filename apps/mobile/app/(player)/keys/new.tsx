export { KeyForm as default } from '@/components/business/KeyForm';
