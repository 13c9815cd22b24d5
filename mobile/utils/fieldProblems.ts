import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

type Problems = Partial<Record<string, string>>;

/** The first message for each field that a schema refused. */
export function problemsIn(
  error: { issues: readonly { path: PropertyKey[]; message: string }[] } | undefined,
): Problems {
  const problems: Problems = {};
  for (const { path, message } of error?.issues ?? []) problems[String(path[0])] ??= message;
  return problems;
}

/** Validates a form whose typed text has to be converted before a schema can judge it. */
export function resolverOf<Values extends FieldValues>(check: (values: Values) => Problems): Resolver<Values> {
  return (values) => {
    const errors = Object.entries(check(values)).map(([field, message]) => [field, { type: 'validate', message }]);
    if (errors.length === 0) return { values, errors: {} };
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
  };
}
