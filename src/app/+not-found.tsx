export { MissingRecordScreen as default } from '@/components/shell/missing-record-screen';
