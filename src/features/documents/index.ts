export { useEditorRecovery } from './hooks/useEditorRecovery';
export { DocumentDetailScreen } from './screens/DocumentDetailScreen';
export { DocumentEditorScreen } from './screens/DocumentEditorScreen';
export { DocumentPreviewScreen } from './screens/DocumentPreviewScreen';
export { DocumentsScreen } from './screens/DocumentsScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
