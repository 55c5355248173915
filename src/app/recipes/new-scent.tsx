export { ScentEditor as default } from '@/components/recipes/scent-editor';
