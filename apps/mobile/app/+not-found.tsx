export { NotFound as default } from '@/components/feedback/NotFound';
