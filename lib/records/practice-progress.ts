import { isCount, isJsonObject, type Format, type JsonObject } from './format';

/** A missed statement stays in the mistake book until it has been answered rightly this often. */
export const RIGHT_ANSWERS_TO_CLEAR = 2;

interface StatementProgress {
  seen: number;
  right: number;
  /** Right answers still needed. The statement is in the mistake book while this is positive. */
  owed: number;
  updatedAt: number;
}

/** By statement id. A statement never answered is absent. */
export type PracticeProgress = Partial<Record<string, StatementProgress>>;

export const practiceFormat: Format<JsonObject> = {
  key: 'practiceProgress',
  empty: {},
  fits: isJsonObject,
};

function isStatementProgress(json: unknown): json is StatementProgress {
  return isJsonObject(json) && [json.seen, json.right, json.owed, json.updatedAt].every(isCount);
}

export function toStatementProgress(record: unknown): StatementProgress | undefined {
  return isStatementProgress(record) ? record : undefined;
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
