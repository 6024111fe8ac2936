import { saveFile } from './documents';
import type * as native from './share';

const pictureWidth = 1440;

export const sharesByDownload: typeof native.sharesByDownload = true;

// Not through view-shot, which draws at the screen's density and blurs the picture when it enlarges it.
export const shareView: typeof native.shareView = async (view, title) => {
  const element = view as unknown as HTMLElement;
  const [{ default: draw }] = await Promise.all([import('html2canvas-pro'), document.fonts.ready]);
  // Rounding can leave a strip beyond the view's edge, which would be white.
  const { backgroundColor } = getComputedStyle(element);
  const canvas = await draw(element, { scale: pictureWidth / element.offsetWidth, backgroundColor, logging: false });
  Object.assign(document.createElement('a'), { href: canvas.toDataURL('image/png'), download: `${title}.png` }).click();
};

export const forgetCaptures: typeof native.forgetCaptures = () => undefined;

export const sharesFilesByDownload: typeof native.sharesFilesByDownload = !(
  'canShare' in navigator && navigator.canShare({ files: [new File([], 'picture.jpg', { type: 'image/jpeg' })] })
);

export const shareFile: typeof native.shareFile = async (name, contentType, content) => {
  if (sharesFilesByDownload) return saveFile(name, contentType, content);
  try {
    await navigator.share({ files: [new File([content], name, { type: contentType })] });
  } catch (error) {
    // A browser also refuses when the file took too long after the tap. Closing the sheet is no failure.
    if (!(error instanceof DOMException && error.name === 'AbortError')) await saveFile(name, contentType, content);
  }
};
