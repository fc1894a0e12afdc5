import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import { SpecialElite_400Regular } from '@expo-google-fonts/special-elite/400Regular';

/** Every font that a `RichTextStyle` names. The app and the editor's WebView each load them. */
export const RICH_TEXT_FONTS = {
  Caveat_500Medium,
  Caveat_700Bold,
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
  Lora_400Regular,
  Lora_700Bold,
  Outfit_400Regular,
  Outfit_700Bold,
  PatrickHand_400Regular,
  SpecialElite_400Regular,
};
