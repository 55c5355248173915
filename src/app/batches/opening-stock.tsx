export { ExistingCandlesEditor as default } from '@/components/batches/existing-candles-editor';
