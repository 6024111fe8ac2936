import { Directory, File, Paths } from 'expo-file-system';
import type * as Manipulator from 'expo-image-manipulator';
import type * as Picker from 'expo-image-picker';
import type * as ViewShot from 'react-native-view-shot';

// These draw nothing. They leave files where the packages' native sources leave them, which is what tests look at.

const onePixel = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';
const size = { width: 1, height: 1 };
let count = 0;

async function pictureIn(folder: string) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, `picture-${++count}.png`);
  file.create();
  await file.write(onePixel, { encoding: 'base64' });
  return file.uri;
}

export const picker: Pick<typeof Picker, 'launchImageLibraryAsync'> = {
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: await pictureIn('ImagePicker'), ...size }],
  }),
};

const image: Pick<Manipulator.ImageRef, 'width' | 'height' | 'saveAsync'> = {
  ...size,
  saveAsync: async () => ({ uri: await pictureIn('ImageManipulator'), ...size }),
};

const context: Pick<Manipulator.ImageManipulatorContext, 'resize' | 'renderAsync'> = {
  resize: () => context as Manipulator.ImageManipulatorContext,
  renderAsync: () => Promise.resolve(image as Manipulator.ImageRef),
};

export const manipulator: Pick<typeof Manipulator.ImageManipulator, 'manipulate'> = {
  manipulate: () => context as Manipulator.ImageManipulatorContext,
};

export const viewShot: Pick<typeof ViewShot, 'captureRef'> = { captureRef: () => pictureIn('ReactNative') };
