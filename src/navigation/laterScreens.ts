// Everything that Home can do without. It is one module so that a browser fetches it as one file, after Home shows.
// The deck's largest library runs now, while the learner reads Home, and not on the tap on Continue.
import 'react-native-gesture-handler';

export { ExercisesScreen } from '@/screens/Exercises/ExercisesScreen';
export { LegalScreen } from '@/screens/Legal/LegalScreen';
export { OnboardingScreen } from '@/screens/Onboarding/OnboardingScreen';
export { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
export { CategoryScreen } from '@/screens/Phrasebook/CategoryScreen';
export { PhrasebookScreen } from '@/screens/Phrasebook/PhrasebookScreen';
export { SentenceSearchScreen } from '@/screens/Phrasebook/SentenceSearchScreen';
export { SessionScreen } from '@/screens/Session/SessionScreen';
export { SettingsScreen } from '@/screens/Settings/SettingsScreen';
export { StatsScreen } from '@/screens/Stats/StatsScreen';
export { WordDetailScreen } from '@/screens/Words/WordDetailScreen';
export { WordsScreen } from '@/screens/Words/WordsScreen';
export { startUpkeep } from '@/stores/upkeep';
