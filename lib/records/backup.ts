import { array, custom, enum as oneOf, object, string, type infer as Infer } from 'zod/mini';

import { banachFormat, type BanachProgress } from './banach-progress';
import { isJsonObject, parseJson, STORED_KEYS, type JsonObject } from './format';
import type { Outcome } from './outcome';

const BACKUP_FORMAT = 'fanlijing-backup';
const BACKUP_VERSION = 1;

/** Room for a full store after an editor has indented it deeply and escaped its Chinese. */
export const BACKUP_LIMIT_BYTES = 20_000_000;

const backupSchema = object({
  experiments: custom<unknown[]>(Array.isArray),
  banachProgress: custom<BanachProgress>(banachFormat.fits),
  practiceProgress: custom<JsonObject>(isJsonObject),
  settings: custom<JsonObject>(isJsonObject),
  unreadable: array(object({ key: oneOf(STORED_KEYS), text: string() })),
});

/** Everything that a device holds, as it is stored. */
export type Backup = Infer<typeof backupSchema>;

export type BackupFault =
  | { kind: 'unopened' | 'empty' | 'oversized' | 'not-utf-8' | 'cut-off' | 'not-json' | 'foreign' }
  | { kind: 'newer'; version: number }
  | { kind: 'damaged'; field: string };

export function serializeBackup(backup: Backup, exportedAt: number): string {
  const file = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...backup };
  return `${JSON.stringify(file, null, 2)}\n`;
}

const refuse = (fault: BackupFault) => ({ ok: false, fault }) as const;

export function parseBackup(bytes: Uint8Array): Outcome<Backup, BackupFault> {
  let text: string;
  try {
    // Streaming holds back a last character that was cut in two, so the cut is what gets reported.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true }).trim();
  } catch {
    return refuse({ kind: 'not-utf-8' });
  }
  if (!text) return refuse({ kind: 'empty' });

  const file = parseJson(text);
  if (file === undefined && text.startsWith('{') && endsOpen(text)) {
    return refuse({ kind: 'cut-off' });
  }
  if (file === undefined && text.includes(BACKUP_FORMAT)) return refuse({ kind: 'not-json' });
  if (!isJsonObject(file) || file.format !== BACKUP_FORMAT) return refuse({ kind: 'foreign' });

  const { version } = file;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    return refuse({ kind: 'newer', version });
  }
  if (version !== BACKUP_VERSION) return refuse({ kind: 'damaged', field: 'version' });

  const parsed = backupSchema.safeParse(file);
  return parsed.success
    ? { ok: true, value: parsed.data }
    : refuse({ kind: 'damaged', field: String(parsed.error.issues[0].path[0]) });
}

/** Whether the text ends before its first object does. */
function endsOpen(text: string): boolean {
  let depth = 0;
  let quoted = false;
  for (let i = 0; i < text.length; i++) {
    const character = text[i];
    if (character === '\\') i++;
    else if (character === '"') quoted = !quoted;
    // No JSON string spans lines, so a quote was lost and the count below would mean nothing.
    else if (quoted && character === '\n') return false;
    else if (!quoted && character === '{') depth++;
    else if (!quoted && character === '}' && --depth === 0) return false;
  }
  return true;
}
