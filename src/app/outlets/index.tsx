export { OutletList as default } from '@/components/outlets/outlet-list';
