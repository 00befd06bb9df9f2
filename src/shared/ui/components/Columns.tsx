import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface ColumnsProps {
  /** In points at the default text size. A column that cannot have it wraps to the next line. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Lays fields or buttons side by side in equal columns. */
export function Columns({ minColumnWidth = 100, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            className="shrink grow"
            style={{ flexBasis: minColumnWidth * fontScale }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}
