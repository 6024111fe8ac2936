/** What makes a build one team's app. docs/phone.md describes each. */
export function buildSettingsOf(env: Record<string, string | undefined>) {
  const address = env.EXPO_PUBLIC_SERVER_URL ?? '';
  const server = URL.canParse(address) ? new URL(address) : undefined;
  const settings = {
    isRelease: env.TTC_APP_BUILD !== 'development',
    /** Links open an app only over https, on the usual port. */
    linkHost: server?.protocol === 'https:' && !server.port ? server.hostname : undefined,
    appId: env.TTC_APP_ID || undefined,
    name: env.TTC_APP_NAME || undefined,
    appStoreUrl: env.TTC_APP_STORE_URL || undefined,
    projectId: env.TTC_EXPO_PROJECT_ID || undefined,
    googleServicesFile: env.TTC_GOOGLE_SERVICES || undefined,
  };
  const isOrigin = address.replace(/\/$/, '').toLowerCase() === server?.origin;
  const faults = [
    !(isOrigin && (server.protocol === 'https:' || !settings.isRelease)) &&
      'EXPO_PUBLIC_SERVER_URL must be the server’s address without a path, such as https://team.example. A release needs https.',
    !/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(settings.appId ?? '') &&
      'TTC_APP_ID must be the app’s identifier in the stores, of letters, digits and dots, such as com.example.team.',
    settings.projectId &&
      !/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(settings.projectId) &&
      'TTC_EXPO_PROJECT_ID must be the ID on the project’s page at expo.dev, not its name.',
  ];
  const androidFault =
    settings.projectId &&
    !settings.googleServicesFile &&
    'TTC_GOOGLE_SERVICES must name Firebase’s google-services.json, without which Android gets no push.';
  return { ...settings, faults: found(faults), androidFaults: found([...faults, androidFault]) };
}

const found = (faults: (string | false | undefined)[]) => faults.filter((fault): fault is string => Boolean(fault));

export function stopAt(faults: string[]) {
  if (faults.length > 0) throw new Error(`\n${faults.join('\n')}\nSee docs/phone.md.`);
}
