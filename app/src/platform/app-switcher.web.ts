import type * as native from './app-switcher';

export const coverInAppSwitcher: typeof native.coverInAppSwitcher = () => Promise.resolve();
