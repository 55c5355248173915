export { StockValueList as default } from '@/components/profit/stock-value-list';
