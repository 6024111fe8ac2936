import type * as native from './download';

// A new window would be blocked, because the link arrives some time after the click.
export const downloadLink: typeof native.downloadLink = (url) => {
  Object.assign(document.createElement('a'), { href: url, download: '' }).click();
  return Promise.resolve();
};
