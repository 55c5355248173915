export { StocktakeEditor as default } from '@/components/inventory/stocktake-editor';
