export { DeleteDataScreen as default } from '@/components/settings/delete-data-screen';
