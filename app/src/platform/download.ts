import { Linking } from 'react-native';

/** Has the browser download a link, since the file may be too large for the app's memory. */
export async function downloadLink(url: string) {
  await Linking.openURL(url);
}
