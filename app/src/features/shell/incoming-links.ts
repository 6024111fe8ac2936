/** The route of a link that opens the phone app. The server's links carry the prefix of its browser build. */
export const pathOfLink = ({ path }: { path: string }) => path.replace(/^(https?:\/\/[^/]+)?\/app\//, '/');
