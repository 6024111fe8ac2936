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
