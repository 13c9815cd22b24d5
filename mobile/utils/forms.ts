import type { ControllerFieldState, FieldValues, Path, RefCallBack, UseFormReturn } from 'react-hook-form';

type Refusal = Error & { fields?: Record<string, string> };

interface Controlled<Value> {
  field: { value: Value; onChange: (value: Value) => void; ref: RefCallBack };
  fieldState: ControllerFieldState;
}

/** Joins any field of the kit to a form: `render={(control) => <TextField label=… {...bindField(control)} />}`. */
export function bindField<Value>({
  field: { value, onChange, ref },
  fieldState,
}: Controlled<Value>): Controlled<Value>['field'] & { error?: string } {
  return { value, onChange, ref, error: fieldState.error?.message };
}

/** Puts each of the server's refusals under its field. One that names no field of the form becomes `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  failure: Refusal,
): void {
  const onFields = Object.entries(failure.fields ?? {}).filter(
    ([name]) => form.getValues(name as Path<Values>) !== undefined,
  );
  for (const [name, message] of onFields) form.setError(name as Path<Values>, { message }, { shouldFocus: true });
  if (onFields.length === 0) form.setError('root', { message: failure.message });
}

/** The failure, unless it is about one of these fields and so already shown under it. */
export function besidesFields(failure: Refusal | null, ...names: string[]): Error | null {
  return names.some((name) => failure?.fields?.[name]) ? null : failure;
}
