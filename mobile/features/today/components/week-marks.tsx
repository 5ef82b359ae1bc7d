import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export interface WeekDay {
  name: string;
  came: boolean;
}

/** Seven small marks, and no count: a missed day is only an empty ring. */
export function WeekMarks({ week }: { week: WeekDay[] }): ReactElement {
  const { t } = useTranslation();
  const days = week.filter((day) => day.came).map((day) => day.name);
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.week', { days: days.join(', ') })}
      className="flex-row gap-1.5 px-3"
    >
      {week.map(({ name, came }) => (
        <View
          key={name}
          className={`h-2 w-2 rounded-full border ${came ? 'border-link bg-link' : 'border-field'}`}
        />
      ))}
    </View>
  );
}
