import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Surface } from '../../../shared/domain/entities/measurement';
import { Icon, Text } from '../../../shared/ui';
import { getSurfaceLabel } from '../../../shared/domain/measurement/labels';
import { listSurfaces } from '../../../shared/domain/measurement/requiredInputs';
import type { MeasurementForm } from '../hooks/useMeasurementForm';

interface SurfaceChipProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

// Unlike the name chips above it, several can be on, and four must fit one row at 320 points.
function SurfaceChip({ label, isChecked, onPress }: SurfaceChipProps): ReactElement {
  const tone = isChecked ? 'accent' : 'muted';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        'min-h-[44px] grow flex-row items-center justify-center gap-0.5 rounded-xl border px-1 active:opacity-70',
        isChecked ? 'border-accent bg-accent' : 'border-border bg-card',
      )}
    >
      <Icon icon={isChecked ? Check : Plus} tone={tone} size={14} />
      <Text variant="label" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}

export function SurfaceChips({ form, work, surfaces }: MeasurementForm): ReactElement | null {
  const options = listSurfaces(work);

  function toggleSurface(surface: Surface): void {
    const nextSurfaces = surfaces.includes(surface)
      ? surfaces.filter(other => other !== surface)
      : [...surfaces, surface];
    form.setValue('surfaces', nextSurfaces, { shouldDirty: true });
  }

  return options.length === 0 ? null : (
    <View role="group" aria-label="Surfaces" className="flex-row flex-wrap gap-1">
      {options.map(surface => (
        <SurfaceChip
          key={surface}
          label={getSurfaceLabel(surface, work)}
          isChecked={surfaces.includes(surface)}
          onPress={() => toggleSurface(surface)}
        />
      ))}
    </View>
  );
}
