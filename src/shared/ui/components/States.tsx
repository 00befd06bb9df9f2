import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { getUserMessage } from '../../domain/errors';
import type { PressHandler } from '../hooks/usePendingPress';
import { useThemeColors } from '../hooks/useTheme';
import { Button } from './Button';
import { type IconComponent, IconTile } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  illustration?: ReactNode;
  icon?: IconComponent;
  title: string;
  message?: string;
  /** Buttons, stacked at full width. */
  actions?: ReactNode;
}

export function EmptyState({
  illustration,
  icon,
  title,
  message,
  actions,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-3 py-4">
      {illustration ?? (icon && <IconTile icon={icon} size="large" />)}
      <View className="gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {actions ? <View className="gap-3 self-stretch pt-2">{actions}</View> : null}
    </View>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <ActivityIndicator
        aria-label={message ?? 'Loading'}
        size="large"
        color={colors['primary-text']}
      />
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: PressHandler;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<IconTile icon={CircleAlert} tone="destructive" size="large" />}
      title={title}
      message={message}
      actions={<Button label="Retry" variant="secondary" onPress={onRetry} />}
    />
  );
}

/** The part of a query's result that a screen reads. A hook that combines queries returns it too. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown when the error carries no message for the user. */
  errorMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Loaded data stays on screen when a later refetch fails, so a form keeps its input. */
export function QueryView<Data>({
  query,
  errorMessage = "This couldn't be loaded. Please try again.",
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error) {
    return (
      <ErrorState message={getUserMessage(query.error, errorMessage)} onRetry={query.refetch} />
    );
  }
  return <LoadingState />;
}
