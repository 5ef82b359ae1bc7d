import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/lib/palette';
import { Failure } from '@/shared/api/failure';
import { failureText } from '@/shared/i18n/failure-text';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

export interface Loading {
  error: Error | null;
  /** The request is waiting for a connection. */
  isPaused: boolean;
  refetch(): unknown;
}

/** Stands in for server data that is not here: still coming, or failed, with Retry. */
export function Awaiting({ loading }: { loading: Loading }): ReactElement {
  const { t } = useTranslation();
  const color = usePalette();
  const error = loading.isPaused ? new Failure('offline') : loading.error;
  return (
    <View className="grow items-center justify-center gap-3 p-5">
      {error ? (
        <>
          <Text look="soft" role="alert" className="text-center">
            {failureText(error)}
          </Text>
          <Button look="outline" label={t('common.retry')} onPress={() => loading.refetch()} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={color('link')} />
      )}
    </View>
  );
}
