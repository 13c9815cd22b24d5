import type { FieldProps } from './FieldFrame';

/** The value is what a calendar and wall clock show, in no zone: `2027-07-09`, `2027-07-09T19:30`, or empty. */
export interface DateFieldProps extends FieldProps<string> {
  withTime?: boolean;
}
