export { ProductionSuggestions as default } from '@/components/batches/production-suggestions';
