import type { ReactElement } from 'react';

import { useActions, useAppState } from '@/hooks';
import { translate } from '@/locales';
import { selectDeliveryIssue } from '@/store';

import { Banner } from './Banner';

/** Says why saved alarms may not ring. */
export function DeliveryBanner(): ReactElement | null {
  const issue = useAppState(selectDeliveryIssue);
  const { allowNotifications, syncAlarms } = useActions();
  if (!issue) return null;

  const canRetry = issue === 'schedulingRefused' || issue === 'locationRefused';
  return (
    <Banner
      icon={canRetry ? 'warning' : 'notifications-off'}
      tone="danger"
      title={translate(`delivery.${issue}.title`)}
      message={translate(`delivery.${issue}.message`)}
      action={{
        label: translate(`delivery.${issue}.action`),
        onPress: canRetry ? syncAlarms : allowNotifications,
      }}
    />
  );
}
