export { OpeningStockEditor as default } from '@/components/batches/opening-stock-editor';
