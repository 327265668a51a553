export const OnboardingScreen = (): null => null;
export { AllowancesScreen } from '../screens/Allowances/AllowancesScreen';
export const HoldingsScreen = (): null => null;
export const HomeScreen = (): null => null;
export const PlanScreen = (): null => null;
export const SettingsScreen = (): null => null;
