import { useEffect, useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Choice } from './ChoiceField';
import { Text } from './Text';

interface FilterPillsProps<Value> {
  options: readonly (Choice<Value> & { count?: number | string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The room kept before the chosen pill, so that its neighbour can be reached. */
const LEAD = 130;

/** A scrolling row of tabs inside the Header. It brings the chosen one into view, since other controls choose too. */
export function FilterPills<Value extends string>({ options, value, onChange }: FilterPillsProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosenPill = useRef<View>(null);
  useEffect(() => {
    if (!row.current) return;
    chosenPill.current?.measureLayout(row.current, (x) => scroller.current?.scrollTo({ x: Math.max(0, x - LEAD) }));
  }, [value]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1 grow-0"
    >
      <View ref={row} className="flex-row gap-2 px-5">
        {options.map((option) => {
          const chosen = option.value === value;
          const colour = chosen ? 'brand-solid' : 'on-solid';
          return (
            <Pressable
              key={option.value}
              ref={chosen ? chosenPill : undefined}
              role="tab"
              aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              className="min-h-11 justify-center active:opacity-70"
            >
              <View
                className={`flex-row items-center gap-1.5 rounded-full px-4 py-2 ${chosen ? 'bg-on-solid' : 'bg-black/30'}`}
              >
                <Text variant="smallStrong" colour={colour} maxFontSizeMultiplier={1.4}>
                  {option.label}
                </Text>
                {!!option.count && (
                  <Text variant="caption" colour={colour} maxFontSizeMultiplier={1.4}>
                    {option.count}
                  </Text>
                )}
              </View>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
