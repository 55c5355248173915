export { BatchList as default } from '@/components/batches/batch-list';
