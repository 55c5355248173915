export { YearSummary as default } from '@/components/profit/year-summary';
