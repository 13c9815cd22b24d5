import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextField } from '@/components/ui';
import { t } from '@/i18n';
import { bindField } from '@/utils/forms';
import type { ListingValues, TypedName } from '@/utils/listingForm';

interface TypedFieldProps extends Partial<ComponentProps<typeof TextField>> {
  control: Control<ListingValues>;
  name: TypedName;
  as?: typeof TextField;
  /** Runs after the form has taken the new text. */
  onTyped?: () => void;
}

/** A text, money or number field of the listing form, labelled by its name. */
export function TypedField({ control, name, as: Field = TextField, onTyped, ...props }: TypedFieldProps): ReactElement {
  const { onChange, ...bound } = bindField(useController({ control, name }));
  const change = (text: string): void => {
    onChange(text);
    onTyped?.();
  };
  return <Field label={t(`stock.field.${name}`)} onChange={change} {...bound} {...props} />;
}
