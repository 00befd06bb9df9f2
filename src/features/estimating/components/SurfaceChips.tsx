import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Surface } from '../../../shared/domain/entities/measurement';
import { Chip } from '../../../shared/ui';
import { getSurfaceLabel } from '../domain/labels';
import { listSurfaces } from '../domain/requiredInputs';
import type { MeasurementForm } from '../hooks/useMeasurementForm';

export function SurfaceChips({ form, work, surfaces }: MeasurementForm): ReactElement | null {
  const options = listSurfaces(work);

  function toggleSurface(surface: Surface): void {
    const nextSurfaces = surfaces.includes(surface)
      ? surfaces.filter(other => other !== surface)
      : [...surfaces, surface];
    form.setValue('surfaces', nextSurfaces, { shouldDirty: true });
  }

  return options.length === 0 ? null : (
    <View role="group" aria-label="Surfaces" className="-my-1 flex-row flex-wrap gap-x-1.5">
      {options.map(surface => (
        <Chip
          key={surface}
          role="checkbox"
          label={getSurfaceLabel(surface, work)}
          icon={surfaces.includes(surface) ? Check : Plus}
          isSelected={surfaces.includes(surface)}
          onPress={() => toggleSurface(surface)}
        />
      ))}
    </View>
  );
}
