import { parseMoney, ruleInput, type CallInput, type PricingRule } from '@ticket-inventory/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { t } from '@/i18n';
import { problemsIn, resolverOf } from '@/utils/fieldProblems';
import { showRefusal } from '@/utils/forms';
import { useWrite } from '../useWrite';

type RuleValues = Pick<PricingRule, 'name' | 'strategy' | 'step' | 'zone' | 'active'> & { intervalMin: string };

const NEW_RULE = {
  name: '',
  strategy: 'undercut_amount',
  step: '',
  zone: 'section',
  intervalMin: 15,
  active: true,
} as const;

interface RuleFormState {
  form: UseFormReturn<RuleValues>;
  save: () => void;
  saving: boolean;
}

/** Adds a rule, or edits `rule`. */
export function useRuleForm(rule: PricingRule | undefined, onSaved: (saved: PricingRule) => void): RuleFormState {
  const { name, strategy, step, zone, intervalMin, active } = rule ?? NEW_RULE;
  const form = useForm<RuleValues>({
    defaultValues: { name, strategy, step, zone, active, intervalMin: String(intervalMin) },
    resolver: resolverOf(problemsOf),
  });
  const create = useWrite('createRule');
  const edit = useWrite('editRule');

  const submit = (values: RuleValues): void => {
    const body = bodyOf(values);
    const outcomes = { onSuccess: onSaved, onError: (failure: Error) => showRefusal(form, failure) };
    if (rule) edit.mutate({ params: { id: rule.id }, body }, outcomes);
    else create.mutate({ body }, outcomes);
  };
  return { form, save: () => void form.handleSubmit(submit)(), saving: create.isPending || edit.isPending };
}

function problemsOf(values: RuleValues): Partial<Record<string, string>> {
  const problems = problemsIn(ruleInput.safeParse(bodyOf(values)).error);
  // The schema reads every step as an amount, and would ask for dollars.
  const noPercentage = values.strategy === 'undercut_percent' && parseMoney(values.step) === null;
  return noPercentage ? { ...problems, step: t('pricing.form.percentMissing') } : problems;
}

function bodyOf(values: RuleValues): CallInput<'createRule'>['body'] {
  return { ...values, step: values.strategy === 'match' ? '0' : values.step, intervalMin: Number(values.intervalMin) };
}
