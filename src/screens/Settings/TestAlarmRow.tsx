import { type ReactElement, useState } from 'react';

import { IconBadge, LinkRow } from '@/components';
import { useActions } from '@/hooks';
import { translate } from '@/locales';
import { TEST_ALARM_DELAY_SEC, type TestAlarmResult } from '@/store';

export function TestAlarmRow(): ReactElement {
  const { sendTestAlarm } = useActions();
  const [result, setResult] = useState<TestAlarmResult | null>(null);
  const hasFailed = result === 'denied' || result === 'refused';

  return (
    <LinkRow
      leading={<IconBadge icon="volume-high" />}
      title={translate('settings.testAlarm.title')}
      subtitle={translate(`settings.testAlarm.${result === 'scheduled' ? result : 'idle'}`, {
        seconds: TEST_ALARM_DELAY_SEC,
      })}
      error={hasFailed ? translate(`settings.testAlarm.${result}`) : undefined}
      trailing={null}
      onPress={async () => {
        setResult(null);
        setResult(await sendTestAlarm());
      }}
    />
  );
}
