import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { t } from '@/i18n';

export const FILE_SOURCES = ['camera', 'library', 'pdf'] as const;
export type FileSource = (typeof FILE_SOURCES)[number];

export interface PickedFile {
  uri: string;
  name: string | null;
}

const photoOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** Opens the camera or a system picker. Null if the user backs out. */
export async function pickFile(source: FileSource): Promise<PickedFile | null> {
  if (source === 'pdf') {
    const { assets } = await DocumentPicker.getDocumentAsync({ type: 'application/pdf', base64: false });
    return assets?.[0] ?? null;
  }
  if (source === 'library') return photoOf(await ImagePicker.launchImageLibraryAsync(photoOptions));
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new Error(t('fulfil.file.cameraDenied'));
  return photoOf(await ImagePicker.launchCameraAsync(photoOptions));
}

/** Android may end the app while its camera is open. The photo then waits here for the next start. */
export async function photoFromBeforeRestart(): Promise<PickedFile | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? photoOf(result) : null;
}

function photoOf({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const photo = assets?.[0];
  return photo ? { uri: photo.uri, name: photo.fileName ?? null } : null;
}
