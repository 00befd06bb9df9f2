import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

/** A bordered surface with 16 points of padding. */
export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('rounded-2xl border border-border bg-card p-4', className)}
      {...viewProps}
    />
  );
}

/** A bordered card with a divider between its direct children. */
export function ListGroup({ className, children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('overflow-hidden rounded-2xl border border-border bg-card', className)}
      {...viewProps}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View
            key={child.key}
            className={clsx('border-border', index > 0 ? 'border-t' : 'border-t-0')}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

interface GroupedListItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Makes consecutive rows of a virtualized list look like one `ListGroup`. */
export function GroupedListItem({ isFirst, isLast, children }: GroupedListItemProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-card',
        // Android clips the children away when a border width is removed, so it is set to 0.
        isFirst ? 'rounded-t-2xl border-t' : 'border-t-0',
        isLast && 'rounded-b-2xl',
      )}
    >
      {children}
    </View>
  );
}

interface SectionLabelProps {
  title: string;
  /** Shown at the end of the line. */
  trailing?: ReactNode;
  className?: string;
}

export function SectionLabel({ title, trailing, className }: SectionLabelProps): ReactElement {
  return (
    <View className={clsx('flex-row items-center justify-between gap-3 px-1 pb-2 pt-2', className)}>
      <Text role="heading" variant="sectionLabel" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A `SectionLabel` above its content, spaced as one child of a `Screen`. */
export function Section({
  children,
  ...labelProps
}: Omit<SectionLabelProps, 'className'> & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionLabel {...labelProps} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
