import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTicking } from '../orders/useTicking';

const FIRST_DAYS = {
  week: (today: Date) => subDays(today, 6),
  month: (today: Date) => subDays(today, 29),
  quarter: (today: Date) => subDays(today, 89),
  year: startOfYear,
};

export const RANGES = ['week', 'month', 'quarter', 'year', 'custom'] as const;
type RangeName = (typeof RANGES)[number];

interface Days {
  from: string;
  to: string;
}

interface DateRange {
  name: RangeName;
  days: Days;
  choose: (name: RangeName) => void;
  setCustom: (days: Days) => void;
}

const dayOf = (date: Date): string => format(date, 'yyyy-MM-dd');

/** A preset that ends today, or the member's own days, which start as the last preset's. */
export function useDateRange(): DateRange {
  const today = useTicking(dayOf);
  const [name, setName] = useState<RangeName>('month');
  const [custom, setCustom] = useState({ from: today, to: today });

  const days = name === 'custom' ? custom : { from: dayOf(FIRST_DAYS[name](parseISO(today))), to: today };
  const choose = (chosen: RangeName): void => {
    setCustom(days);
    setName(chosen);
  };
  return { name, days, choose, setCustom };
}
