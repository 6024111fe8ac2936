import { router } from 'expo-router';

import { call } from '@/core/api';
import { setRead, useWrite } from '@/core/queries';

/** Leads to my conversation with a member: `mutate(memberId)`. */
export const useStartChat = (navigation: 'push' | 'replace' = 'push') =>
  useWrite(
    (memberId: string) => call('openConversation', { body: { memberId } }),
    (conversation) => {
      setRead('getConversation', { id: conversation.id }, conversation);
      router[navigation](`/messages/${conversation.id}`);
    },
  );
