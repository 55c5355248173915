export { InventoryTab as default } from '@/components/inventory/inventory-tab';
