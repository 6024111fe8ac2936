import { atom, getDefaultStore } from 'jotai';

import { call, type TopicSwitch } from '@/core/api';
import { queryClient } from '@/core/cache';
import { hasMessage } from '@/core/i18n';
import { translate } from '@/core/i18n/language';
import { queryFor } from '@/core/queries';
import { privateKey } from '@/core/session/private-data';
import { accountAtom } from '@/core/session/session';
import { push, type PushPermission } from '@/platform/push';
import { storage } from '@/platform/storage';
import { confirm } from '@/ui/confirm';

type Topic = TopicSwitch['topic'];

/** 'failed' is allowed on the phone, but not yet known to Expo or the server. */
export const phoneStateAtom = atom<PushPermission | 'failed'>('unsupported');

const store = getDefaultStore();
const urgent: Topic[] = ['messages', 'mentions', 'reminders'];

/** A newer server may have topics that this app cannot name. */
export const namedTopics = (topics: TopicSwitch[]) => topics.filter(({ topic }) => hasMessage(`push.topic.${topic}`));

// One step at a time: the system's prompt ends with a return to the foreground, which starts another.
let turn: Promise<unknown> = Promise.resolve();
const inTurn = <Result>(step: () => Promise<Result>) => (turn = turn.then(step, step));

let account = store.get(accountAtom);
store.sub(accountAtom, () => {
  if (account) void inTurn(() => push.forget());
  account = store.get(accountAtom);
});

async function register(mayAsk: boolean) {
  const person = account;
  let permission = await push.permission();
  if (!person || permission === 'unsupported') return 'unsupported';
  try {
    const { available, topics } = await queryClient.fetchQuery(queryFor('getPushSettings', {}));
    if (!available) return 'unsupported';
    await push.setChannels(
      namedTopics(topics).map(({ topic }) => ({
        id: topic,
        name: translate(`push.topic.${topic}`),
        isUrgent: urgent.includes(topic),
      })),
    );
    if (mayAsk) permission = await push.ask();
    const token = permission === 'granted' ? await push.token() : undefined;
    if (person !== account) return 'unsupported';
    await (token ? call('registerPhone', { body: { token } }) : call('unregisterPhone', {}));
    return permission;
  } catch {
    return permission === 'granted' ? 'failed' : 'unsupported';
  }
}

/** Tells the server whether and where this phone is reached. It shows the system's prompt only if it may ask. */
export const syncPhone = (mayAsk = false) =>
  inTurn(async () => {
    const state = await register(mayAsk);
    store.set(phoneStateAtom, state);
    return state;
  });

/** Asks in the app's own words first, once, since iOS shows its prompt only once. */
export async function offerPush(reason: 'waiting' | 'messages') {
  if (!account || (await push.permission()) !== 'unasked') return;
  const key = privateKey(account, 'push-offered');
  const isFirstTime = async () => !(await storage.getItem(key)) && storage.setItem(key, 'yes').then(() => true);
  if ((await syncPhone()) !== 'unasked' || !(await inTurn(isFirstTime))) return;
  const question = { title: translate('push.offer'), message: translate(`push.offer.${reason}`) };
  if (await confirm({ ...question, action: translate('push.turnOn') })) await syncPhone(true);
}
