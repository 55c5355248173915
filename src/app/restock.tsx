export { RestockList as default } from '@/components/inventory/restock-list';
