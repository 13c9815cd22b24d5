import { plainShelf } from './plain';

// A browser has no keychain. Its storage is private to the server's origin, and sign-out empties it.
const shelf = plainShelf('keychain:');

export const keychain = { get: shelf.get<string>, set: shelf.set, remove: shelf.remove };
