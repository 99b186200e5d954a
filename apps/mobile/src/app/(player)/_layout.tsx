export { PlayerLayout as default } from '../../features/shell/PlayerLayout';

// Puts the tabs behind a screen that a link or a notification opens.
export const unstable_settings = { anchor: '(tabs)' };
