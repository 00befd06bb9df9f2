import { zodResolver } from '@hookform/resolvers/zod';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { DocumentContent } from '../../../shared/domain/entities/document';
import type { Preset } from '../../../shared/domain/entities/preset';
import { groupLinesBySection, type LineGroup } from '../../../shared/domain/lineItems';
import { formatCount } from '../../../shared/domain/text';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import {
  Button,
  EmptyState,
  FormSelectField,
  FormTextField,
  SelectField,
  Sheet,
  Text,
  useAction,
} from '../../../shared/ui';
import { CATEGORY_OPTIONS } from '../domain/categories';
import { createPresetFromLines, suggestPresetName } from '../domain/createPresetFromLines';
import { presetNameSchema } from '../domain/presetForm';

const TITLE = 'Save as preset';

interface SaveAsPresetSheetProps {
  content: DocumentContent;
  onClose: () => void;
}

interface SaveAsPresetFormProps extends SaveAsPresetSheetProps {
  groups: LineGroup[];
  firstGroup: LineGroup;
}

function getGroupKey({ section }: LineGroup): string {
  return section?.id ?? 'ungrouped';
}

function SaveAsPresetForm({
  content,
  groups,
  firstGroup,
  onClose,
}: SaveAsPresetFormProps): ReactElement {
  const { store } = useDependencies();
  const runAction = useAction();
  const [group, setGroup] = useState(firstGroup);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(presetNameSchema),
    defaultValues: suggestPresetName(firstGroup),
  });

  function selectGroup(key: string): void {
    const nextGroup = groups.find(other => getGroupKey(other) === key) ?? group;
    setGroup(nextGroup);
    reset(suggestPresetName(nextGroup), { keepDirtyValues: true });
  }

  async function savePreset(values: Pick<Preset, 'name' | 'category'>): Promise<void> {
    const isSaved = await runAction(async () => {
      const preset = createPresetFromLines(group, content.terms, await store.getRates());
      await store.saveRecord('presets', { ...preset, ...values });
    }, 'Saved to your presets');
    if (isSaved) {
      onClose();
    }
  }

  return (
    <Sheet
      title={TITLE}
      icon={PaintRoller}
      hasUnsavedChanges={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={<Button label="Save preset" onPress={handleSubmit(savePreset)} />}
    >
      {groups.length > 1 && (
        <SelectField
          label="Section"
          value={getGroupKey(group)}
          onChange={selectGroup}
          options={groups.map(option => ({
            value: getGroupKey(option),
            label: option.section?.name ?? 'Other lines',
            description: formatCount(option.lineItems.length, 'line'),
          }))}
        />
      )}
      <FormTextField control={control} name="name" label="Name" selectTextOnFocus />
      <FormSelectField
        control={control}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
      />
      <Text variant="secondary">
        Lines priced at your rates follow your rates. Other prices, and quantities you typed, stay
        fixed.
      </Text>
    </Sheet>
  );
}

export function SaveAsPresetSheet({ content, onClose }: SaveAsPresetSheetProps): ReactElement {
  const groups = groupLinesBySection(content).filter(group => group.lineItems.length > 0);
  const [firstGroup] = groups;
  return firstGroup ? (
    <SaveAsPresetForm content={content} groups={groups} firstGroup={firstGroup} onClose={onClose} />
  ) : (
    <Sheet title={TITLE} onClose={onClose}>
      <EmptyState
        icon={PaintRoller}
        title="No lines yet"
        message="Add a line first, then save it as a preset."
      />
    </Sheet>
  );
}
