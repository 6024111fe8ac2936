import type * as native from './pdf';

export const openPdf: typeof native.openPdf = async (link) => {
  // Browsers allow a new tab only during the tap. Where they allow none, the PDF opens in this one.
  const tab = window.open();
  if (tab) tab.opener = null;
  try {
    (tab ?? window).location.assign(await link);
  } catch (error) {
    tab?.close();
    throw error;
  }
};
