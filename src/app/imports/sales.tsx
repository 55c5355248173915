export { SalesImportScreen as default } from '@/components/imports/sales-import-screen';
