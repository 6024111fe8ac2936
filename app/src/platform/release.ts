import Constants from 'expo-constants';
import { Platform } from 'react-native';

const config = Constants.expoConfig;

/** Lets the server refuse an app that is too old for it. */
export const versionHeaders: Record<string, string> = config?.version ? { 'X-App-Version': config.version } : {};

/** The app's page in this phone's store, where the team has named it in app.json. */
export const storeUrl = Platform.OS === 'ios' ? config?.ios?.appStoreUrl : config?.android?.playStoreUrl;

/** Keeps the browser app on the device, and current. A phone's store does both. */
export const stayInstalled: () => void = () => undefined;
