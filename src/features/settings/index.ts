export { CurrencyField } from './components/CurrencyField';
export { BusinessSetupScreen } from './screens/BusinessSetupScreen';
export { OnboardingScreen } from './screens/OnboardingScreen';
export { RatesScreen } from './screens/RatesScreen';
export { SettingsScreen } from './screens/SettingsScreen';
