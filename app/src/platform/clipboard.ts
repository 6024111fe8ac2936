import { setStringAsync } from 'expo-clipboard';

/** Tells whether the text was copied. The module serves browsers too. */
export const copyText = (text: string) => setStringAsync(text).catch(() => false);
