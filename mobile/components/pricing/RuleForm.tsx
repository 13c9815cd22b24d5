import { PRICING_ZONES, STRATEGIES, type PricingRule } from '@ticket-inventory/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import {
  Button,
  ChoiceField,
  FormScreen,
  goBack,
  MoneyField,
  Section,
  SwitchRow,
  TextField,
  WholeNumberField,
} from '@/components/ui';
import { useRuleForm } from '@/hooks/pricing/useRuleForm';
import { useLeaveWhenSaved } from '@/hooks/useLeaveWhenSaved';
import { t } from '@/i18n';
import { toast } from '@/services/toast';
import { bindField } from '@/utils/forms';

export function RuleForm({ rule }: { rule?: PricingRule }): ReactElement {
  const { saved, leave } = useLeaveWhenSaved();
  const { form, save, saving } = useRuleForm(rule, ({ id }) => {
    toast.success(t('pricing.form.saved'));
    leave(rule ? goBack : () => router.replace(`/pricing/${id}`));
  });
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const name = bindField(useController({ control, name: 'name' }));
  const step = bindField(useController({ control, name: 'step' }));
  const interval = bindField(useController({ control, name: 'intervalMin' }));
  const strategy = useController({ control, name: 'strategy' }).field;
  const zone = useController({ control, name: 'zone' }).field;
  const active = useController({ control, name: 'active' }).field;

  return (
    <FormScreen
      title={t(rule ? 'pricing.form.editTitle' : 'pricing.addRule')}
      unsaved={isDirty && !saved}
      error={errors.root}
      footer={<Button label={t('pricing.form.save')} busy={saving} onPress={save} />}
    >
      <Section icon="flash-outline" title={t('pricing.form.rule')}>
        <TextField label={t('pricing.form.name')} {...name} />
        <ChoiceField
          label={t('pricing.form.strategy')}
          options={STRATEGIES.map((value) => ({ value, label: t(`pricing.strategy.${value}`) }))}
          value={strategy.value}
          onChange={strategy.onChange}
        />
        {strategy.value !== 'match' && (
          <MoneyField
            label={t(`pricing.step.${strategy.value}`)}
            {...(strategy.value === 'undercut_percent' && { prefix: undefined, suffix: '%' })}
            {...step}
          />
        )}
        {strategy.value !== 'fixed' && (
          <ChoiceField
            label={t('pricing.form.zone')}
            options={PRICING_ZONES.map((value) => ({ value, label: t(`pricing.zone.${value}`) }))}
            value={zone.value}
            onChange={zone.onChange}
          />
        )}
      </Section>
      <Section icon="time-outline" title={t('pricing.form.schedule')}>
        <WholeNumberField label={t('pricing.form.interval')} hint={t('pricing.form.intervalHint')} {...interval} />
        <SwitchRow
          title={t('pricing.active')}
          hint={t('pricing.form.activeHint')}
          value={active.value}
          onChange={active.onChange}
        />
      </Section>
    </FormScreen>
  );
}
