import { Cinzel_700Bold } from '@expo-google-fonts/cinzel/700Bold';
import { CrimsonText_400Regular } from '@expo-google-fonts/crimson-text/400Regular';
import { CrimsonText_700Bold } from '@expo-google-fonts/crimson-text/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Returns true once the bundled fonts have loaded, or have failed and system fonts apply. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    Cinzel_700Bold,
    CrimsonText_400Regular,
    CrimsonText_700Bold,
    SpaceMono_400Regular,
    SpaceMono_700Bold,
    ...Ionicons.font,
  });
  return areLoaded || error !== null;
}
