import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: 'primary' | 'success';
  /** Divides the bar into this many equal parts. */
  segmentCount?: number;
}

function toPercent(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
}

export function ProgressBar({
  label,
  progress,
  tone = 'primary',
  segmentCount = 1,
}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercent(progress)}
      className="flex-row gap-1"
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'flex-1 overflow-hidden rounded-full bg-border',
            segmentCount > 1 ? 'h-1.5' : 'h-2',
          )}
        >
          <View
            className={clsx(
              'h-full rounded-full',
              tone === 'success' ? 'bg-positive' : 'bg-primary',
            )}
            style={{ width: `${toPercent(progress * segmentCount - index)}%` }}
          />
        </View>
      ))}
    </View>
  );
}
