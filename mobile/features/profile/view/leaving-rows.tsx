import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/molecules/row';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLeaving } from '../view-model/use-leaving';

export function LeavingRows(): ReactElement {
  const { t } = useTranslation();
  const leaving = useLeaving();
  const close = (): void => leaving.confirm(null);
  return (
    <>
      <Row title={t('profile.signOut')} onPress={() => leaving.confirm('sign-out')} />
      <Row title={t('profile.delete')} danger onPress={() => leaving.confirm('delete')} />
      <Sheet
        open={leaving.confirming === 'sign-out'}
        onClose={close}
        title={t('profile.signOutTitle')}
        body={t('profile.signOutBody')}
      >
        {leaving.unsent > 0 && (
          <Text look="problem">{t('profile.signOutUnsent', { count: leaving.unsent })}</Text>
        )}
        <Button
          look={leaving.unsent > 0 ? 'danger' : 'filled'}
          label={t('profile.signOut')}
          onPress={leaving.signOut}
        />
      </Sheet>
      <Sheet
        open={leaving.confirming === 'delete'}
        onClose={close}
        title={t('profile.deleteTitle')}
        body={t('profile.deleteBody')}
      >
        {leaving.problem && <Text look="problem">{leaving.problem}</Text>}
        <Button
          look="danger"
          label={t('profile.deleteConfirm')}
          disabled={leaving.deleting}
          onPress={leaving.deleteAccount}
        />
      </Sheet>
    </>
  );
}
