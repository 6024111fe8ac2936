import Constants from 'expo-constants';
import { Platform } from 'react-native';

const config = Constants.expoConfig;

/** Lets the server refuse an app that is too old for it. */
export const versionHeaders: Record<string, string> = config?.version ? { 'X-App-Version': config.version } : {};

const playUrl = config?.android?.package && `https://play.google.com/store/apps/details?id=${config.android.package}`;

/** The app's page in this phone's store. Apple's is known only where the app's settings name it. */
export const storeUrl = Platform.OS === 'ios' ? config?.ios?.appStoreUrl : playUrl;

/** Keeps the browser app on the device, and current. A phone's store does both. */
export const stayInstalled: () => void = () => undefined;
