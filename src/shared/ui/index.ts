export { Avatar } from './components/Avatar';
export { ActionTile, Button, IconButton } from './components/Button';
export { Card, ListGroup, Section, SectionLabel } from './components/Card';
export { Chip, ChipRow } from './components/Chip';
export { Columns } from './components/Columns';
export { GroupedList } from './components/GroupedList';
export { HeadlineAmount } from './components/HeadlineAmount';
export { Icon, type IconComponent, IconTile } from './components/Icon';
export { ListRow } from './components/ListRow';
export { Notice } from './components/Notice';
export { ProgressBar } from './components/ProgressBar';
export { QueryScreen } from './components/QueryScreen';
export { ReorderableList } from './components/ReorderableList';
export { RollerIllustration } from './components/RollerIllustration';
export { Screen, type ScrollRef, useScrollRef } from './components/Screen';
export { SegmentedControl } from './components/SegmentedControl';
export {
  EmptyState,
  ErrorState,
  LoadingState,
  type QueryState,
  QueryView,
} from './components/States';
export { TabBar } from './components/TabBar';
export { Text } from './components/Text';
export { UiProvider } from './components/UiProvider';
export { DocumentList } from './documents/DocumentList';
export { StatusBadge } from './documents/StatusBadge';
export { DatePickerSheet } from './forms/DateField';
export { FieldError } from './forms/Field';
export { FieldAnchor } from './forms/FieldAnchor';
export {
  FormDateField,
  FormDecimalField,
  FormSegmentedControl,
  FormSelectField,
  FormStepperField,
  FormSwitchField,
  FormTextField,
} from './forms/FormFields';
export { SearchField } from './forms/SearchField';
export { SelectField } from './forms/SelectField';
export { StepperField } from './forms/StepperField';
export { DecimalField, TextField } from './forms/TextField';
export { useAction } from './hooks/useAction';
export { useFormChange } from './hooks/useFormChange';
export { useIsKeyboardVisible } from './hooks/useIsKeyboardVisible';
export { useOpenUrl } from './hooks/useOpenUrl';
export { useNavigationTheme } from './hooks/useTheme';
export { useUnsavedChangesGuard } from './hooks/useUnsavedChangesGuard';
export { DISCARD_CONFIRMATION, useDialog } from './overlays/DialogProvider';
export { type MenuAction, useMenu } from './overlays/MenuProvider';
export { Sheet } from './overlays/Sheet';
export { SheetList } from './overlays/SheetList';
export { useToast } from './overlays/ToastProvider';
export type { FillTone } from './theme';
