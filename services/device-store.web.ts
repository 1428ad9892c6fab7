// Each tab reads its own copy of localStorage, and another tab's write can reach that copy after
// the storage lock has changed hands. Locks are the same in all tabs at once. So a writer briefly
// holds a lock named after what it wrote, and a reader waits until its copy agrees with that name.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Store } from './store';

/** Far longer than a write takes to reach every tab. */
const NOTICE_MS = 5000;
const POLL_MS = 10;

const pause = (ms: number) => new Promise((resume) => setTimeout(resume, ms));

const subject = (key: string) => `wrote ${key} `;

function noticeOf(key: string, text: string | null): string {
  let hash = 0;
  for (let i = 0; text && i < text.length; i++)
    hash = Math.imul(hash ^ text.charCodeAt(i), 16777619);
  return `${subject(key)}${text?.length} ${hash}`;
}

async function currentNotice(key: string): Promise<string | undefined> {
  const { held } = await navigator.locks.query();
  return held?.find(({ name }) => name?.startsWith(subject(key)))?.name;
}

/** A tab's own writes are in its copy at once. */
const ownNotices = new Set<string>();

async function announce(key: string, text: string | null): Promise<void> {
  const outdated = await currentNotice(key);
  if (outdated) await navigator.locks.request(outdated, { steal: true }, () => {});
  const notice = noticeOf(key, text);
  await new Promise<void>((posted) => {
    const hold = () => {
      ownNotices.add(notice);
      posted();
      return pause(NOTICE_MS);
    };
    // The request rejects when the next writer takes the notice down.
    const forget = () => ownNotices.delete(notice);
    navigator.locks.request(notice, hold).then(forget, forget);
  });
}

export const deviceStore: Store = {
  async get(key) {
    const notice = await currentNotice(key);
    const deadline = notice && !ownNotices.has(notice) ? performance.now() + NOTICE_MS : 0;
    for (;;) {
      const text = await AsyncStorage.getItem(key);
      if (performance.now() > deadline || noticeOf(key, text) === notice) return text;
      await pause(POLL_MS);
    }
  },
  async set(key, json) {
    await AsyncStorage.setItem(key, json);
    await announce(key, json);
  },
  async remove(key) {
    await AsyncStorage.removeItem(key);
    await announce(key, null);
  },
};
