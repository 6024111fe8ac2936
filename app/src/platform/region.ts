import { getLocales } from 'expo-localization';

/** The device's country, such as FR. A browser names one only through its languages, and may name none. */
export const deviceRegion = () => getLocales().find((locale) => locale.regionCode)?.regionCode ?? undefined;
