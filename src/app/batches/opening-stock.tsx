export { ExistingCandlesList as default } from '@/components/batches/existing-candles-list';
