import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/molecules/row';
import { Switch } from '@/components/ui/switch';
import { TimeField } from '../components/time-field';
import { useReminder } from '../view-model/use-reminder';

/** The reminder's rows in Profile. */
export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const reminder = useReminder();
  return (
    <>
      <Row
        title={t('reminder.title')}
        detail={t(reminder.delivers ? 'reminder.hint' : 'reminder.web')}
      >
        <Switch label={t('reminder.title')} on={reminder.on} onChange={reminder.toggle} />
      </Row>
      {reminder.denied && (
        <Row
          title={t('reminder.settings')}
          detail={t('reminder.denied')}
          onPress={reminder.openSettings}
        />
      )}
      {reminder.on && (
        <Row title={t('reminder.time')}>
          <TimeField label={t('reminder.time')} value={reminder.time} onChange={reminder.setTime} />
        </Row>
      )}
    </>
  );
}
