import { Linking } from 'react-native';

/** Opens a PDF in the device's own reader. Call it straight from a tap, while its link is still being fetched. */
export async function openPdf(link: Promise<string>) {
  await Linking.openURL(await link);
}
