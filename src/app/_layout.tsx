export { AppNavigator as default } from '@/components/shell/app-navigator';

/** Keeps the tabs beneath a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
