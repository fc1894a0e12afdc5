import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useAccountSession } from '@/services/session/SessionContext';
import { showErrorToast, showToast } from '@/shared/utils/toast';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { importPhoto, type ImportedPhoto } from '../utils/importPhoto';

const MAX_SELECTION_COUNT = 20;

/** Compression by the picker keeps a full-resolution camera photo under the 10 MB limit. */
const PICKER_QUALITY = 0.8;

export type PhotoSource = 'library' | 'camera';

interface PhotoPicker {
  /** Resolves to the photos that were stored. The user has been told about any that were not. */
  pickPhotos(source: PhotoSource): Promise<ImportedPhoto[]>;
  isImporting: boolean;
}

async function takePhoto(): Promise<ImagePickerAsset[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return (await launchCameraAsync({ quality: PICKER_QUALITY })).assets ?? [];
  showToast('To take a photo, allow Dayleaf to use the camera in Settings.', {
    label: 'Settings',
    onPress: () => Linking.openSettings(),
  });
  return [];
}

/** The system's picker hands over only what the user selects, so it needs no permission. */
async function selectLibraryPhotos(): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    quality: PICKER_QUALITY,
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_SELECTION_COUNT,
  });
  return assets ?? [];
}

function showPhotoError(error: unknown): null {
  showErrorToast(
    error instanceof UserFacingError ? error.message : "Couldn't add the photo. Try again.",
  );
  return null;
}

export function usePhotoPicker(): PhotoPicker {
  const session = useAccountSession();
  const [isImporting, setIsImporting] = useState(false);

  async function pickPhotos(source: PhotoSource): Promise<ImportedPhoto[]> {
    const pickAssets = source === 'camera' ? takePhoto : selectLibraryPhotos;
    const assets = (await pickAssets().catch(showPhotoError)) ?? [];
    const photos: ImportedPhoto[] = [];
    setIsImporting(true);
    // One at a time, so that only one decoded bitmap is in memory.
    for (const asset of assets) {
      const photo = await importPhoto(session, asset).catch(showPhotoError);
      if (photo) photos.push(photo);
    }
    setIsImporting(false);
    return photos;
  }

  return { pickPhotos, isImporting };
}
