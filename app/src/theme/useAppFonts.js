import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FONT_ASSETS = {
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  Oswald_600SemiBold,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || Boolean(error);
}
