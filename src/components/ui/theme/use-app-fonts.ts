import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Jost_600SemiBold });
  return isLoaded || error !== null;
}
