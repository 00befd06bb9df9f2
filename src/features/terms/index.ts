export { ClausePickerSheet } from './components/ClausePickerSheet';
export { BUILT_IN_CLAUSES } from './domain/builtInClauses';
export { ClauseEditorScreen } from './screens/ClauseEditorScreen';
export { TermsScreen } from './screens/TermsScreen';
