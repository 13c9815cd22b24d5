/** The seats that a sale names, if they are one distinct number for each ticket. Otherwise it names none. */
export function namedSeats(named: unknown[], quantity: number): number[] {
  const seats = new Set(named.filter((seat) => /^\d{1,6}$/.test(String(seat))).map(Number));
  return named.length === quantity && seats.size === quantity ? [...seats] : [];
}
