import type { Page } from '@ticket-inventory/core';

/** A value that is already written as JSON, and is sent as it stands. */
export class JsonText<Value> {
  declare readonly value: Value;

  private constructor(readonly text: string) {}

  static of<Value>(value: Value): JsonText<Value> {
    return new JsonText(JSON.stringify(value));
  }

  static page<Item>({ items, nextCursor }: Page<JsonText<Item>>): JsonText<Page<Item>> {
    const texts = items.map(({ text }) => text);
    return new JsonText(`{"items":[${texts.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
  }
}

export function serialise(answer: unknown): string {
  return answer instanceof JsonText ? answer.text : JSON.stringify(answer);
}
