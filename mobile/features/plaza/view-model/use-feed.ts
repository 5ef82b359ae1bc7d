import type { Feed, Message, ReportReason } from '@daily-wisdom/core/contracts/plaza';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loading } from '@/components/molecules/awaiting';
import { useServices } from '@/context/services';
import { queryClient, useOnline } from '@/shared/api/query-client';
import { failureText } from '@/shared/i18n/failure-text';
import { notify } from '@/shared/notice';

const FEED_KEY = ['plaza'];

export function refreshFeed(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FEED_KEY });
}

function showMessage(changed: Message): void {
  queryClient.setQueryData<Feed>(
    FEED_KEY,
    (feed) =>
      feed && {
        ...feed,
        messages: feed.messages.map((message) => (message.id === changed.id ? changed : message)),
      },
  );
}

interface PlazaFeed {
  feed: Feed | undefined;
  loading: Loading;
  online: boolean;
  reporting: boolean;
  sendWarmth(message: Message): void;
  chooseToReport(message: Message | null): void;
  report(reason: ReportReason): void;
}

export function useFeed(focused: boolean): PlazaFeed {
  const { t } = useTranslation();
  const { api } = useServices();
  const [reported, setReported] = useState<Message | null>(null);
  const query = useQuery({ queryKey: FEED_KEY, queryFn: () => api.feed(), enabled: focused });
  const warmth = useMutation({
    mutationFn: (message: Message) => api.sendWarmth(message.id),
    onMutate: (message) =>
      showMessage({ ...message, warmed: true, warmthCount: message.warmthCount + 1 }),
    onSuccess: showMessage,
    onError: (error, message) => {
      showMessage(message);
      notify(failureText(error));
    },
  });
  const report = useMutation({
    mutationFn: ({ id, reason }: { id: string; reason: ReportReason }) => api.report(id, reason),
    onSuccess: () => notify(t('plaza.reported')),
    onError: (error) => notify(failureText(error)),
    onSettled: refreshFeed,
  });
  return {
    feed: query.data,
    loading: query,
    online: useOnline(),
    reporting: reported !== null,
    sendWarmth: (message) => message.warmed || warmth.mutate(message),
    chooseToReport: setReported,
    report: (reason) => {
      if (reported) report.mutate({ id: reported.id, reason });
      setReported(null);
    },
  };
}
