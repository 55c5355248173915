export { WeighOutCalculator as default } from '@/components/recipes/weigh-out-calculator';
