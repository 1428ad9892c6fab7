import { gte, int, object, type infer as Infer } from 'zod/mini';

import { isJsonObject, type Format, type JsonObject } from './format';
import { timestamp } from './timestamp';

/** A missed statement stays in the mistake book until it has been answered rightly this often. */
export const RIGHT_ANSWERS_TO_CLEAR = 2;

const count = int().check(gte(0));

const statementSchema = object({
  seen: count,
  right: count,
  /** Right answers still needed. The statement is in the mistake book while this is positive. */
  owed: count,
  updatedAt: timestamp,
});

export type StatementProgress = Infer<typeof statementSchema>;

/** By statement id. A statement never answered is absent. */
export type PracticeProgress = Partial<Record<string, StatementProgress>>;

export const practiceFormat: Format<JsonObject> = {
  key: 'practiceProgress',
  empty: {},
  fits: isJsonObject,
};

export function toStatementProgress(record: unknown): StatementProgress | undefined {
  return statementSchema.safeParse(record).data;
}

export function readablePractice(stored: JsonObject): PracticeProgress {
  return Object.fromEntries(
    Object.entries(stored)
      .map(([id, record]) => [id, toStatementProgress(record)])
      .filter(([, progress]) => progress),
  );
}

export function afterAnswer(
  before: StatementProgress | undefined,
  wasRight: boolean,
  now: number,
): StatementProgress {
  const { seen = 0, right = 0, owed = 0 } = before ?? {};
  return {
    seen: seen + 1,
    right: wasRight ? right + 1 : right,
    owed: wasRight ? Math.max(0, owed - 1) : RIGHT_ANSWERS_TO_CLEAR,
    updatedAt: now,
  };
}
