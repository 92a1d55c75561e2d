import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import DateField from '../../components/form/DateField';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { adjustNextDue, INTERVAL_CHOICES } from './careValues';
import type { CareValues } from './careValues';
import { addToDate } from './dueDates';
import { describeInterval } from './labels';

export default function NextDueField({ form }: { form: UseFormReturn<CareValues> }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const [type, date, nextDue] = useWatch({ control, name: ['type', 'date', 'nextDue'] });
  const previousTiming = useRef({ type, date });

  useEffect(() => {
    const timing = { type, date };
    setValue('nextDue', adjustNextDue(getValues('nextDue'), previousTiming.current, timing));
    previousTiming.current = timing;
  }, [date, getValues, setValue, type]);

  return (
    <Section title={t('stable.care.nextDue')}>
      <Row wraps>
        {INTERVAL_CHOICES.map((interval) => {
          const dueDate = addToDate(date, interval);
          return (
            <Chip
              key={dueDate}
              label={describeInterval(interval)}
              isSelected={dueDate === nextDue}
              onPress={() =>
                setValue('nextDue', dueDate, { shouldDirty: true, shouldValidate: true })
              }
            />
          );
        })}
      </Row>
      <DateField
        isOptional
        isLabelHidden
        control={control}
        name="nextDue"
        label={t('stable.care.nextDue')}
        hint={t(nextDue ? 'stable.care.reminderHint' : 'stable.care.noReminderHint')}
        minimum={addToDate(date, { days: 1 })}
      />
    </Section>
  );
}
