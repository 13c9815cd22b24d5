import { I18n } from 'i18n-js';
import * as en from './en';

type Leaf = string | { one: string; other: string };
type PathsOf<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends Leaf ? Name : `${Name}.${PathsOf<Tree[Name]>}`;
}[keyof Tree & string];

export type TextKey = PathsOf<typeof en>;

const i18n = new I18n({ en: { ...en } });

/** The text for a key. `%{name}` takes its value from `values`, and `count` chooses between `one` and `other`. */
export function t(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
