export interface TransferParts {
  /** Each distinct link, in the order given. */
  links: string[];
  /** The whole reference when it holds no link. Beside links, other words are only the sending app's prose. */
  confirmation: string | null;
}

// A link ends at white space, a quote, or the start of the next link of a list joined by commas.
const LINK = /https?:\/\/(?:(?![,;|]https?:\/\/)[^\s<>"])+/gi;

/** Tells a confirmation number from one link or one link a seat, however they were pasted. */
export function splitTransferRef(reference: string): TransferParts {
  const links = [...new Set(reference.match(LINK)?.map((link) => link.replace(/[.,;|!)\]]+$/, '')))];
  return { links, confirmation: links.length > 0 ? null : reference.trim() };
}

/** What looks wrong about a reference. None of it stops a delivery. */
export type TransferDoubt = 'buyer_email' | 'link_count';

export function transferDoubt(
  reference: string,
  order: { buyerTransferEmail: string | null; quantity: number },
): TransferDoubt | null {
  if (reference.trim().toLowerCase() === order.buyerTransferEmail?.trim().toLowerCase()) return 'buyer_email';
  const { links } = splitTransferRef(reference);
  return links.length > 1 && links.length !== order.quantity ? 'link_count' : null;
}
