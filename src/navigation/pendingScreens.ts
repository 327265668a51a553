export const OnboardingScreen = (): null => null;
export { AllowancesScreen } from '../screens/Allowances/AllowancesScreen';
export { HoldingsScreen } from '../screens/Holdings/HoldingsScreen';
export { HomeScreen } from '../screens/Home/HomeScreen';
export const PlanScreen = (): null => null;
export const SettingsScreen = (): null => null;
