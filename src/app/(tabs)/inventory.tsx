export { InventoryList as default } from '@/components/inventory/inventory-list';
