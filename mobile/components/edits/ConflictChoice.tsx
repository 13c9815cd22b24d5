import type { Listing } from '@ticket-inventory/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { t } from '@/i18n';
import type { QueuedEdit } from '@/services/editQueue';
import { withUnsentEdits } from '@/services/editQueue/overlay';
import { fieldsOf, fieldText, type EditedField } from './editText';

const ALWAYS_COMPARED: EditedField[] = ['price', 'floor', 'quantityTotal'];

interface ConflictChoiceProps {
  theirs: Listing;
  edits: readonly QueuedEdit[];
  onKeepTheirs: () => void;
  onKeepMine: () => void;
}

/** The server's copy beside what it becomes with the member's edits, which leave its other fields alone. */
export function ConflictChoice({ theirs, edits, onKeepTheirs, onKeepMine }: ConflictChoiceProps): ReactElement {
  const mine = withUnsentEdits(theirs, edits);
  const deleting = edits.some(({ change }) => change.kind === 'delete');
  const fields = new Set([...edits.flatMap(({ change }) => fieldsOf(change)), ...ALWAYS_COMPARED]);
  return (
    <View className="gap-3">
      <Notice tone="danger" title={t('edits.conflict.title')} message={t('edits.conflict.message')} />
      <View className="gap-3 rounded-xl bg-well p-3">
        <View aria-hidden className="flex-row gap-3 border-b border-line pb-2">
          {(['theirs', 'mine'] as const).map((side) => (
            <Text key={side} variant="label" className="flex-1">
              {t(`edits.conflict.${side}`)}
            </Text>
          ))}
        </View>
        {[...fields].map((field) => (
          <ComparedField
            key={field}
            field={t(`stock.field.${field}`)}
            theirs={fieldText(theirs, field)}
            mine={deleting ? t('stock.state.deleted') : fieldText(mine, field)}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <Button
          compact
          variant="soft"
          className="flex-1"
          label={t('edits.conflict.keepTheirs')}
          onPress={onKeepTheirs}
        />
        <Button compact className="flex-1" label={t('edits.conflict.keepMine')} onPress={onKeepMine} />
      </View>
    </View>
  );
}

function ComparedField({ field, theirs, mine }: { field: string; theirs: string; mine: string }): ReactElement {
  const same = theirs === mine;
  return (
    <View accessible role="group" aria-label={t('edits.conflict.compare', { field, theirs, mine })}>
      <Text variant="caption" colour="muted">
        {field}
      </Text>
      <View className="flex-row gap-3">
        <Text variant={same ? 'body' : 'strong'} colour={same ? 'muted' : 'ink'} className="flex-1">
          {theirs}
        </Text>
        <Text variant={same ? 'body' : 'strong'} colour={same ? 'muted' : 'brand'} className="flex-1">
          {mine}
        </Text>
      </View>
    </View>
  );
}
