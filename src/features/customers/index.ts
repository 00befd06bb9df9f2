export { CustomerPickerSheet } from './components/CustomerPickerSheet';
export { CustomerDetailScreen } from './screens/CustomerDetailScreen';
export { CustomerEditorScreen } from './screens/CustomerEditorScreen';
export { CustomersScreen } from './screens/CustomersScreen';
