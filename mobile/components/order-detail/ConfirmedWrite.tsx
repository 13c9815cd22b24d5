import { useState, type ReactElement } from 'react';
import { Button, Sheet, type ButtonProps } from '@/components/ui';
import { useOnline } from '@/hooks/useOnline';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/services/toast';

interface ConfirmedWriteProps {
  call: 'completeOrder' | 'releaseOrder';
  orderId: string;
  button: Omit<ButtonProps, 'onPress' | 'disabled'>;
  title: string;
  message: string;
  confirm: string;
  done: string;
}

/** A button for a step that cannot be taken back, which therefore asks first. */
export function ConfirmedWrite({
  call,
  orderId,
  button,
  confirm,
  done,
  ...question
}: ConfirmedWriteProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const { mutateAsync, isPending, error } = useWrite(call);
  const online = useOnline();
  const write = async (): Promise<void> => {
    if (await mutateAsync({ params: { id: orderId } }).catch(() => null)) toast.success(done);
  };
  return (
    <>
      <Button {...button} disabled={!online} onPress={() => setAsking(true)} />
      <Sheet
        {...question}
        visible={asking}
        submit={{ label: confirm, busy: isPending, onPress: write }}
        error={error}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
