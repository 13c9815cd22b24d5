import { useRef, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { marketplaceOf, placeInWords, ticketsOf } from '@/components/orders/orderText';
import { Recipient } from '@/components/orders/Recipient';
import { Button, Card, Notice, OptionRow, Section } from '@/components/ui';
import { useDelivery } from '@/hooks/fulfilment/useDelivery';
import { t } from '@/i18n';
import { referenceOf, referenceProblem } from '@/utils/deliveryInput';
import type { FormProps } from './FulfilScreen';
import { ReferenceField } from './ReferenceField';
import { WorkBody } from './WorkBody';

export function TransferForm({ work, claiming }: FormProps): ReactElement {
  const { order, draft, edit } = work;
  const delivery = useDelivery('fulfilOrder', order.id);
  const transferRef = referenceOf(order, draft);
  const fieldProblem = referenceProblem(transferRef);
  const problem = fieldProblem ?? (draft.confirmedSent ? null : t('fulfil.transfer.unconfirmed'));
  const body = { method: 'mobile', transferRef, revision: draft.seen.revision } as const;
  const sentence = t('fulfil.transfer.confirm', {
    tickets: ticketsOf(order),
    place: placeInWords(order),
    recipient: order.buyerTransferEmail ?? t('fulfil.transfer.unnamedRecipient', { marketplace: marketplaceOf(order) }),
  });

  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const submit = (): void => {
    // On a small phone the field and the sentence start out of sight.
    if (problem) scroller.current?.scrollToEnd();
    void delivery.submit(problem ? null : { params: { id: order.id }, body });
  };

  return (
    <WorkBody
      scroller={scroller}
      work={work}
      action={delivery}
      problem={delivery.tried ? problem : null}
      onSubmit={submit}
    >
      {claiming.standing === 'untold' && (
        <Notice tone="warning" message={t('orders.claim.unclaimed')}>
          <Button compact variant="neutral" icon="refresh" label={t('common.retry')} onPress={claiming.retry} />
        </Notice>
      )}
      <Section icon="paper-plane-outline" title={t('fulfil.transfer.send')}>
        {/* The transfer happens in another app, so the address waits until no colleague can be sending it too. */}
        {claiming.standing === 'starting' ? (
          <Notice icon="people" message={t('orders.claim.starting')} />
        ) : (
          <Recipient order={order} />
        )}
      </Section>
      <Card>
        <ReferenceField
          order={order}
          value={transferRef}
          error={delivery.tried ? fieldProblem : undefined}
          onChange={(text) => edit({ transferRef: text })}
        />
        <OptionRow
          multiple
          title={sentence}
          selected={!!draft.confirmedSent}
          onPress={() => edit({ confirmedSent: !draft.confirmedSent })}
        />
      </Card>
    </WorkBody>
  );
}
