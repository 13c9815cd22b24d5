import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardStickyView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionFeedback } from '@/components/orders/ActionFeedback';
import { DeliveryNotice, FinishOnSiteNotice } from '@/components/orders/DeliveryNotice';
import { ActionBar, Button, Notice, ScrollBody } from '@/components/ui';
import { seenOf, type Work } from '@/hooks/fulfilment/useDraft';
import type { ActionProgress } from '@/hooks/orders/useOrderAction';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/i18n';

interface WorkBodyProps {
  work: Work;
  action: ActionProgress;
  /** Why the input cannot be sent. It is pinned above the button, since its field may have scrolled away. */
  problem?: string | null;
  submitLabel?: string;
  onSubmit: () => void;
  scroller?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A fulfilment form's scrolling fields, with its button pinned above the keyboard. */
export function WorkBody(props: WorkBodyProps): ReactElement {
  const { work, action, problem, submitLabel, onSubmit, scroller, children } = props;
  const { order, draft } = work;
  const { bottom } = useSafeAreaInsets();
  const online = useOnline();
  const label = order.finishOnSite ? t('fulfil.record') : (submitLabel ?? t('fulfil.submit'));
  return (
    <>
      <ScrollBody ref={scroller}>
        <DeliveryNotice order={order} />
        <FinishOnSiteNotice order={order} />
        {children}
      </ScrollBody>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ActionBar>
          {order.revision > draft.seen.revision ? (
            <RecipientChanged work={work} />
          ) : (
            <>
              {problem ? (
                <Notice tone="danger" message={problem} />
              ) : (
                action.failure?.code !== 'stale_revision' && <ActionFeedback action={action} />
              )}
              <Button icon="checkmark-circle" label={label} busy={action.busy} disabled={!online} onPress={onSubmit} />
            </>
          )}
        </ActionBar>
      </KeyboardStickyView>
    </>
  );
}

/** Takes the button's place, because the tickets may already have gone to the earlier recipient. */
function RecipientChanged({ work: { order, draft, edit } }: { work: Work }): ReactElement {
  const seen = seenOf(order);
  const message = t('fulfil.changed.message', { before: draft.seen.recipient, after: seen.recipient });
  return (
    <>
      <Notice tone="danger" title={t('fulfil.changed.title')} message={message} />
      <Button variant="soft" label={t('fulfil.changed.accept')} onPress={() => edit({ seen, confirmedSent: false })} />
    </>
  );
}
