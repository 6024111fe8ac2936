import NetInfo from '@react-native-community/netinfo';

/** Reports, now and at each change, whether data is paid for by the megabyte. */
export const watchMetered = (listener: (isMetered: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ details }) => listener(details?.isConnectionExpensive ?? true));
