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

export type PhotoSource = 'library' | 'camera';

interface PhotoPicker {
  /** Resolves to the photos that were stored. The user has been told about any that were not. */
  pickPhotos(source: PhotoSource, maxCount?: number): Promise<ImportedPhoto[]>;
  isImporting: boolean;
}

async function takePhoto(): Promise<ImagePickerAsset[]> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return (await launchCameraAsync()).assets ?? [];
  showToast('To take a photo, allow Dayleaf to use the camera in Settings.', {
    label: 'Settings',
    onPress: () => Linking.openSettings(),
  });
  return [];
}

/** The system's picker hands over only what the user selects, so it needs no permission. */
async function selectLibraryPhotos(maxCount: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  // Older Android versions ignore `selectionLimit`.
  return assets?.slice(0, maxCount) ?? [];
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

  async function pickPhotos(
    source: PhotoSource,
    maxCount = MAX_SELECTION_COUNT,
  ): Promise<ImportedPhoto[]> {
    const assetRequest = source === 'camera' ? takePhoto() : selectLibraryPhotos(maxCount);
    const assets = (await assetRequest.catch(showPhotoError)) ?? [];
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
