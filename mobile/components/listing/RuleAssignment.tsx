import { MAX_PAGE_SIZE, type Listing } from '@ticket-inventory/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ruleSummary } from '@/components/pricing/ruleText';
import { Button, Fact, Loaded, OptionRow, Sheet, Text } from '@/components/ui';
import { useProfile } from '@/contexts/SignedIn';
import { useListingChange } from '@/hooks/useListingChange';
import { useRead } from '@/hooks/useRead';
import { t } from '@/i18n';

/** An assistant may not read the rules, and sees only whether there is one. */
export function RuleAssignment({ listing }: { listing: Listing }): ReactElement {
  const { isOwner } = useProfile();
  const rules = useRead('listRules', { query: { limit: MAX_PAGE_SIZE } }, { enabled: isOwner });
  const { mutate, isPending, error, reset } = useListingChange();
  const [choosing, setChoosing] = useState(false);
  const [pricingRuleId, choose] = useState(listing.pricingRuleId);
  const assigned = rules.data?.items.find((rule) => rule.id === listing.pricingRuleId);

  const open = (): void => {
    reset();
    choose(listing.pricingRuleId);
    setChoosing(true);
  };
  const close = (): void => setChoosing(false);
  const save = (): void => {
    if (pricingRuleId === listing.pricingRuleId) return close();
    const change = { kind: 'edit', version: listing.version, fields: { pricingRuleId } } as const;
    mutate({ listing, change, done: t('stock.detail.ruleSaved') }, { onSuccess: close });
  };

  const assign = { label: t('stock.detail.assign'), accessibilityLabel: t('stock.detail.assignRule'), onPress: open };
  return (
    <>
      <Fact
        icon="flash-outline"
        label={t('stock.field.pricingRuleId')}
        value={assigned?.name ?? t(listing.pricingRuleId ? 'stock.detail.hasRule' : 'stock.detail.noRule')}
        hint={assigned && (assigned.active ? ruleSummary(assigned) : t('pricing.inactive'))}
        trailing={isOwner && listing.state !== 'deleted' && <Button compact variant="soft" {...assign} />}
      />
      <Sheet
        visible={choosing}
        title={t('stock.detail.assignRule')}
        submit={{ label: t('common.save'), busy: isPending, onPress: save }}
        error={error}
        onClose={close}
      >
        <Loaded query={rules}>
          {({ items }) => (
            <View role="radiogroup" aria-label={t('stock.field.pricingRuleId')} className="gap-2">
              <OptionRow
                title={t('stock.detail.noRule')}
                hint={t('stock.detail.noRuleHint')}
                selected={pricingRuleId === null}
                onPress={() => choose(null)}
              />
              {items.map((rule) => (
                <OptionRow
                  key={rule.id}
                  title={rule.name}
                  hint={rule.active ? ruleSummary(rule) : t('pricing.inactive')}
                  selected={pricingRuleId === rule.id}
                  onPress={() => choose(rule.id)}
                />
              ))}
              {items.length === 0 && <Text colour="muted">{t('stock.detail.noRules')}</Text>}
            </View>
          )}
        </Loaded>
      </Sheet>
    </>
  );
}
