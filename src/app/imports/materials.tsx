export { MaterialImportScreen as default } from '@/components/imports/material-import-screen';
