import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FieldFrame } from '@/components/ui';
import type { Attaching } from '@/hooks/fulfilment/useAttachment';
import { t } from '@/i18n';
import { FILE_SOURCES, type FileSource } from '@/services/airbill-files/pick';

interface FileSourcesProps {
  attaching: Attaching;
  replacing: boolean;
  hint?: string;
  onChosen?: () => void;
}

export function FileSources({ attaching, replacing, hint, onChosen }: FileSourcesProps): ReactElement {
  const choose = async (source: FileSource): Promise<void> => {
    if (await attaching.choose(source)) onChosen?.();
  };
  return (
    <FieldFrame
      label={t(replacing ? 'fulfil.file.replace' : 'fulfil.file.attach')}
      hint={hint}
      error={attaching.refusal?.message}
    >
      <View className="flex-row flex-wrap gap-2">
        {FILE_SOURCES.map((source) => (
          <Button
            key={source}
            compact
            variant="soft"
            label={t(`fulfil.file.${source}`)}
            accessibilityLabel={t(`fulfil.file.from.${source}`)}
            busy={attaching.choosing === source}
            disabled={attaching.file?.progress !== undefined}
            onPress={() => void choose(source)}
            className="grow"
          />
        ))}
      </View>
    </FieldFrame>
  );
}
