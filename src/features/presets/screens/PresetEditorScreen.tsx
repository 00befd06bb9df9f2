import { useState, type ReactElement } from 'react';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { PresetForm } from '../components/PresetForm';
import { createPreset } from '../domain/createPreset';
import { usePresetLibrary } from '../hooks/usePresetLibrary';

export function PresetEditorScreen({ route }: ScreenProps<'PresetEditor'>): ReactElement {
  const { presetId } = route.params;
  const [newPreset] = useState(createPreset);
  const title = presetId ? 'Edit preset' : 'New preset';
  return (
    <QueryScreen title={title} query={usePresetLibrary()}>
      {library => (
        <PresetForm
          title={title}
          initialPreset={library.presets.find(({ id }) => id === presetId) ?? newPreset}
          library={library}
        />
      )}
    </QueryScreen>
  );
}
