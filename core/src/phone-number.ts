import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const PHONE_NUMBER_HINT =
  'Enter a mobile number with its area code. Outside the US and Canada, start with + and the country code.';

/** The number in E.164 form, or null if it is not one that can take a text. With no country code it is read as +1. */
export function readPhoneNumber(typed: string): string | null {
  const parsed = parsePhoneNumberFromString(typed, 'US');
  return parsed?.isValid() && !parsed.ext ? parsed.number : null;
}

/** A stored number as people write it: "+1 212 555 0142". */
export function spacePhoneNumber(number: string): string {
  return formatIncompletePhoneNumber(number);
}
