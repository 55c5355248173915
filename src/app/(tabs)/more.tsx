export { MoreMenu as default } from '@/components/settings/more-menu';
