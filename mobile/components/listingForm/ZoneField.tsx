import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, FieldFrame, LinkRow, Row, TextField, type FieldProps } from '@/components/ui';
import { t } from '@/i18n';
import { findZones, zoneNamed } from '@/utils/timeZones';

const SHOWN = 6;

/** Nothing is chosen at first: sellers list far from home, and a wrong zone would shift every deadline. */
export function ZoneField({ label, value, onChange, error }: FieldProps<string>): ReactElement {
  const [search, setSearch] = useState('');
  const chosen = zoneNamed(value);
  if (chosen) {
    const change = { label: t('stock.event.change'), accessibilityLabel: t('stock.event.zoneChange') };
    return (
      <FieldFrame label={label} error={error}>
        <Row
          title={chosen.name}
          hint={chosen.cities}
          trailing={<Button compact variant="soft" {...change} onPress={() => onChange('')} />}
        />
      </FieldFrame>
    );
  }

  const zones = findZones(search);
  return (
    <View className="gap-1">
      <TextField
        label={label}
        placeholder={t('stock.event.zoneHint')}
        icon="search"
        autoCorrect={false}
        value={search}
        onChange={setSearch}
        error={error}
        hint={zones.length === 0 ? t('stock.event.zoneNone') : undefined}
      />
      {zones.slice(0, SHOWN).map((zone) => (
        <LinkRow key={zone.id} title={zone.name} hint={zone.cities} onPress={() => onChange(zone.id)} />
      ))}
    </View>
  );
}
