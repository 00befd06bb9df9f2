import { useQuery } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { readLogoDataUrl, toDataUrl } from '../../../shared/domain/logo';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import { Button, IconButton, IconTile, Notice, useToast } from '../../../shared/ui';
import type { BusinessForm } from '../hooks/useBusinessForm';

const MAX_LOGO_PIXELS = 1024;

export function LogoField({ form }: { form: BusinessForm }): ReactElement {
  const { savedLogoFileName, logoChange, setLogoChange } = form;
  const { files, imagePicker, links } = useDependencies();
  const { showError } = useToast();
  const [isDenied, setIsDenied] = useState(false);
  const { data: savedUrl } = useQuery({
    queryKey: queryKeys.external('logo', savedLogoFileName),
    queryFn: () => readLogoDataUrl(files, savedLogoFileName),
  });
  const keptUrl = logoChange === 'keep' ? savedUrl : null;
  const uri = typeof logoChange === 'object' ? toDataUrl(logoChange) : keptUrl;

  async function pickLogo(): Promise<void> {
    try {
      const result = await imagePicker.pickImage(MAX_LOGO_PIXELS);
      setIsDenied(result.status === 'denied');
      if (result.status === 'picked') {
        setLogoChange(result);
      }
    } catch (error) {
      showError(error, "That picture couldn't be opened. Try a PNG or JPEG.");
    }
  }

  return (
    <>
      <View className="flex-row items-center gap-3">
        {uri ? (
          <Image
            accessible
            aria-label="Your logo"
            source={{ uri }}
            resizeMode="contain"
            className="rounded-[20px] border border-border bg-primary-foreground"
            style={styles.logo}
          />
        ) : (
          <IconTile icon={ImagePlus} size="large" />
        )}
        <Button
          label={uri ? 'Change logo' : 'Add logo'}
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={pickLogo}
        />
        {uri ? (
          <IconButton
            icon={Trash}
            label="Remove logo"
            variant="destructive"
            onPress={() => setLogoChange('remove')}
          />
        ) : null}
      </View>
      {isDenied && (
        <Notice
          tone="warning"
          message="Brushbook isn't allowed to see your photos. Allow it in Settings, or carry on without a logo."
          action={{
            label: 'Open Settings',
            onPress: () =>
              links
                .openSystemSettings()
                .catch(error => showError(error, "Settings couldn't be opened.")),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ logo: { width: 64, height: 64 } });
