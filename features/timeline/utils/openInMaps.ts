import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Place } from '@/shared/api/generated';
import { showErrorToast } from '@/shared/utils/toast';
import { formatPlace } from './formatPlace';

function createMapsUrl(place: Place): string {
  const position = `${place.lat},${place.lng}`;
  // A geo URI ends its label at the first parenthesis, which encodeURIComponent leaves as it is.
  const label = encodeURIComponent(formatPlace(place))
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.OS === 'android'
    ? `geo:${position}?q=${position}(${label})`
    : `https://maps.apple.com/?ll=${position}&q=${label}`;
}

/** Hands `place` to the phone's map app. */
export async function openInMaps(place: Place): Promise<void> {
  try {
    await openURL(createMapsUrl(place));
  } catch {
    showErrorToast("Couldn't find a map app on this phone.");
  }
}
