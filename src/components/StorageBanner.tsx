import type { ReactElement } from 'react';

import { useActions, useAppState } from '@/hooks';
import { translate } from '@/locales';
import { selectStorageIssue } from '@/store';

import { Banner } from './Banner';

export function StorageBanner(): ReactElement | null {
  const issue = useAppState(selectStorageIssue);
  const { refreshState, updateSettings } = useActions();
  if (!issue) return null;

  return (
    <Banner
      icon="warning"
      tone="danger"
      title={translate(`storage.${issue}.title`)}
      message={translate(`storage.${issue}.message`)}
      action={
        issue === 'recovered'
          ? {
              label: translate('common.dismiss'),
              onPress: () => updateSettings({ hasRecoveryNotice: false }),
            }
          : { label: translate('common.retry'), onPress: refreshState }
      }
    />
  );
}
