export { PlanCard } from './components/PlanCard';
export { useDocumentAllowance } from './hooks/useDocumentAllowance';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
export { PaywallScreen } from './screens/PaywallScreen';
export { ProScreen } from './screens/ProScreen';
