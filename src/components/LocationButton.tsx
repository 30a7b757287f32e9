import type { ReactElement } from 'react';

import { useLocationStatus } from '@/hooks';
import { translate } from '@/locales';

import { Button } from './Button';

/** The next step towards a first fix. */
export function LocationButton({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const { status, requestLocation } = useLocationStatus();
  const isLocating = status === 'locating';

  return (
    <Button
      variant={variant}
      label={translate(`location.${status}.action`)}
      icon={isLocating ? undefined : 'navigate'}
      isBusy={isLocating}
      onPress={requestLocation}
    />
  );
}
