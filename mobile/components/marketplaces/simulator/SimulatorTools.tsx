import { MARKETPLACE_NAMES, SIMULATOR_MODES, type Marketplace } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { ChoiceField, LinkRow, Notice, RowGroup, Section } from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { t } from '@/i18n';
import { ComparableSheet } from './ComparableSheet';
import { OrderOutcomeSheet } from './OrderOutcomeSheet';
import { TestOrderSheet } from './TestOrderSheet';
import { TestPayoutSheet } from './TestPayoutSheet';
import type { ToolProps } from './toolProps';

const TOOLS = [
  { tool: 'order', icon: 'paper-plane-outline' },
  { tool: 'complete', icon: 'checkmark-done-outline' },
  { tool: 'cancel', icon: 'close-circle-outline' },
  { tool: 'payout', icon: 'wallet-outline' },
  { tool: 'comparable', icon: 'pricetag-outline' },
] as const;
type Tool = (typeof TOOLS)[number]['tool'];

export function SimulatorTools({ marketplace }: { marketplace: Marketplace }): ReactElement {
  const [open, setOpen] = useState<Tool | null>(null);
  const sheet = (tool: Tool): ToolProps => ({ marketplace, visible: open === tool, onClose: () => setOpen(null) });
  return (
    <>
      <Notice icon="flask" message={t('marketplaces.simulator.message', { name: MARKETPLACE_NAMES[marketplace] })} />
      <RowGroup title={t('marketplaces.simulator.title')}>
        {TOOLS.map(({ tool, icon }) => (
          <LinkRow
            key={tool}
            icon={icon}
            title={t(`marketplaces.simulator.${tool}.action`)}
            hint={t(`marketplaces.simulator.${tool}.hint`)}
            onPress={() => setOpen(tool)}
          />
        ))}
      </RowGroup>
      <Behaviour marketplace={marketplace} />
      <TestOrderSheet {...sheet('order')} />
      <OrderOutcomeSheet outcome="complete" {...sheet('complete')} />
      <OrderOutcomeSheet outcome="cancel" {...sheet('cancel')} />
      <TestPayoutSheet {...sheet('payout')} />
      <ComparableSheet {...sheet('comparable')} />
    </>
  );
}

function Behaviour({ marketplace }: { marketplace: Marketplace }): ReactElement {
  const params = { marketplace };
  const behaviour = useRead('readSimulatorBehaviour', { params });
  const change = useWrite('setSimulatorBehaviour');
  return (
    <Section icon="pulse-outline" title={t('marketplaces.simulator.behaviour.title')}>
      <ChoiceField
        label={t('marketplaces.simulator.behaviour.label')}
        hint={t('marketplaces.simulator.behaviour.hint')}
        options={SIMULATOR_MODES.map((value) => ({ value, label: t(`marketplaces.simulator.behaviour.${value}`) }))}
        value={behaviour.data?.mode}
        onChange={(mode) => change.mutate({ params, body: { mode } })}
        error={(change.error ?? behaviour.error)?.message}
      />
    </Section>
  );
}
