import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

// At full quality the picker copies the file instead of encoding it again.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** The photo's address, `refused` without permission, or null if nothing was chosen. */
export async function pickPhoto(source: PhotoSource): Promise<{ uri: string } | 'refused' | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
  try {
    // The system's picker hands over one photo, so the app never asks for the whole library.
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return (await launch(OPTIONS)).assets?.[0] ?? null;
  } catch (error) {
    if (/PERMISSION/.test(String((error as { code?: string }).code))) return 'refused';
    throw error;
  }
}
