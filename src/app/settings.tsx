export { SettingsEditor as default } from '@/components/settings/settings-editor';
