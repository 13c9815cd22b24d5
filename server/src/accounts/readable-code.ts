import { randomInt } from 'node:crypto';

// No 0, 1, I, L or O, which are mistaken for each other.
const LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 4;

/** A random code to be read out or typed, such as 7KQM-X2PD-9RTA. Each group holds almost 20 bits. */
export function readableCode(groups: number): string {
  const group = (): string => Array.from({ length: GROUP_LENGTH }, () => LETTERS[randomInt(LETTERS.length)]).join('');
  return Array.from({ length: groups }, group).join('-');
}
