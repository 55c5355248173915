export { ImportList as default } from '@/components/imports/import-list';
