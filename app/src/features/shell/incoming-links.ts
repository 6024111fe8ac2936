import { serverUrl } from '@/platform/server';

const webApp = `${serverUrl}/app/`.toLowerCase();

/** The route of a link that opens the phone app. The server's links carry the prefix of its browser build. */
export const pathOfLink = ({ path }: { path: string }) =>
  path.toLowerCase().startsWith(webApp) ? path.slice(webApp.length - 1) : path;
