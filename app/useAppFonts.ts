import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular"
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold"
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold"
import { Figtree_800ExtraBold } from "@expo-google-fonts/figtree/800ExtraBold"
import { useFonts } from "expo-font"

// The keys are the family names in global.css. The package root would bundle all 14 font files.
const FONTS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold }

/** Returns true once the fonts have loaded or failed. After a failure the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS)
  return isLoaded || error !== null
}
