// The phone's three ways to a file. Each resolves to `[{ uri, name }]`, empty when the user backs out.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { t } from 'i18next';

/** Its message is the code of the text that tells the user why. */
export class NothingPicked extends Error {}

// The camera's own names are long random ones.
const photosOf = (result, named) =>
  (result?.assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: (named && fileName) || t('drafts.photo'),
  }));

export const PICKERS = {
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) throw new NothingPicked('camera_denied');
    return photosOf(await launchCameraAsync({ mediaTypes: ['images'] }), false);
  },
  async library(room) {
    const options = { mediaTypes: ['images'], allowsMultipleSelection: room > 1, selectionLimit: room };
    return photosOf(await launchImageLibraryAsync(options), true);
  },
  async files(room) {
    const type = ['application/pdf', 'image/*'];
    return (await getDocumentAsync({ type, multiple: room > 1, base64: false })).assets ?? [];
  },
};

/** What the camera or the library gave to an ended app. It is lost if Android ended the app without notice. */
export async function leftInPicker() {
  const photos = photosOf(await getPendingResultAsync(), false);
  if (photos.length === 0) throw new NothingPicked('picker_interrupted');
  return photos;
}
