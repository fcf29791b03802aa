import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
  return loadAsync({ Quicksand_500Medium, Quicksand_600SemiBold, Quicksand_700Bold, ...Ionicons.font });
}
