export const OnboardingScreen = (): null => null;
export { AllowancesScreen } from '../screens/Allowances/AllowancesScreen';
export const HoldingsScreen = (): null => null;
export { HomeScreen } from '../screens/Home/HomeScreen';
export const PlanScreen = (): null => null;
export const SettingsScreen = (): null => null;
