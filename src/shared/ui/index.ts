export { Avatar } from './components/Avatar';
export { Badge, type BadgeTone } from './components/Badge';
export { ActionTile, Button, IconButton } from './components/Button';
export { Card, GroupedListItem, ListGroup, Section, SectionLabel } from './components/Card';
export { Chip, ChipRow } from './components/Chip';
export { Columns } from './components/Columns';
export { Icon, type IconComponent, IconTile } from './components/Icon';
export { ListRow } from './components/ListRow';
export { Notice } from './components/Notice';
export { ProgressBar } from './components/ProgressBar';
export { ReorderableList } from './components/ReorderableList';
export { RollerIllustration } from './components/RollerIllustration';
export { Screen, type ScrollRef, useScrollRef } from './components/Screen';
export { SegmentedControl } from './components/SegmentedControl';
export { EmptyState, ErrorState, LoadingState, QueryView } from './components/States';
export { TabBar } from './components/TabBar';
export { Text } from './components/Text';
export { UiProvider } from './components/UiProvider';
export { DateField, DatePickerSheet } from './forms/DateField';
export { FieldError } from './forms/Field';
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
export { SelectField, type SelectOption, SelectSheet } from './forms/SelectField';
export { StepperField } from './forms/StepperField';
export { SwitchField } from './forms/SwitchField';
export { DecimalField, TextField } from './forms/TextField';
export { useNavigationTheme, useThemeColors } from './hooks/useTheme';
export { useUnsavedChangesGuard } from './hooks/useUnsavedChangesGuard';
export { DISCARD_CONFIRMATION, useDialog } from './overlays/DialogProvider';
export { type MenuAction, useMenu } from './overlays/MenuProvider';
export { Sheet } from './overlays/Sheet';
export { SheetList } from './overlays/SheetList';
export { useToast } from './overlays/ToastProvider';
export type { FillTone, Tone } from './theme';
export { useAction } from './hooks/useAction';
export { QueryScreen } from './components/QueryScreen';
export { GroupedList } from './components/GroupedList';
export { DocumentList } from './documents/DocumentList';
export { StatusBadge } from './documents/StatusBadge';
export { useOpenUrl } from './hooks/useOpenUrl';
