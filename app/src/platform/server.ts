/** The team's server, fixed when the phone app is built. */
export const serverUrl: string = String(process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080').replace(
  /\/$/,
  '',
);
