import { type ReactElement, useState } from 'react';

import {
  Button,
  Chip,
  Column,
  Icon,
  IconBadge,
  type IconName,
  LinkRow,
  ListRow,
  Sheet,
  SheetBody,
} from '@/components';
import { useActions, useAppState, useServices } from '@/hooks';
import { joinDetails, translate } from '@/locales';
import type { LocationPermission, LocationPermissions, NotificationPermission } from '@/services';

function formatNotificationSummary(permission: NotificationPermission): string {
  if (permission === 'channelBlocked') return translate('permissions.summary.notificationsMuted');
  return translate(`permissions.summary.notifications${permission === 'granted' ? 'On' : 'Off'}`);
}

function formatLocationSummary({ foreground, background }: LocationPermissions): string {
  if (foreground !== 'granted') return translate('permissions.summary.locationOff');
  return translate(`permissions.summary.location${background === 'granted' ? 'Always' : 'InUse'}`);
}

interface PermissionItemProps {
  kind: 'notifications' | keyof LocationPermissions;
  icon: IconName;
  permission: LocationPermission | NotificationPermission;
  onAllow: () => void;
}

function PermissionItem({ kind, icon, permission, onAllow }: PermissionItemProps): ReactElement {
  const title = translate(`permissions.${kind}.title`);

  return (
    <ListRow
      leading={<IconBadge icon={icon} />}
      title={title}
      subtitle={joinDetails(
        translate(`permissions.states.${permission}`),
        translate(`permissions.${kind}.purpose`),
      )}
      trailing={
        permission === 'granted' ? (
          <Icon name="checkmark-circle" size={24} color="accent" />
        ) : (
          <Chip
            label={translate('permissions.allow')}
            aria-label={translate('permissions.allowLabel', { permission: title })}
            onPress={() => onAllow()}
          />
        )
      }
    />
  );
}

export function PermissionsRow(): ReactElement {
  const { systemSettings } = useServices();
  const { allowNotifications, allowLocation, allowBackgroundLocation } = useActions();
  const notificationPermission = useAppState((state) => state.notificationPermission);
  const locationPermissions = useAppState((state) => state.locationPermissions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow
        leading={<IconBadge icon="shield-checkmark" />}
        title={translate('permissions.title')}
        subtitle={joinDetails(
          formatNotificationSummary(notificationPermission),
          formatLocationSummary(locationPermissions),
        )}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={translate('permissions.sheetTitle')} onClose={() => setIsSheetOpen(false)}>
          <SheetBody>
            <Column>
              <PermissionItem
                kind="notifications"
                icon="notifications"
                permission={notificationPermission}
                onAllow={allowNotifications}
              />
              <PermissionItem
                kind="foreground"
                icon="location"
                permission={locationPermissions.foreground}
                onAllow={allowLocation}
              />
              <PermissionItem
                kind="background"
                icon="navigate"
                permission={locationPermissions.background}
                onAllow={allowBackgroundLocation}
              />
            </Column>
            <Button
              variant="secondary"
              label={translate('permissions.openSystem')}
              onPress={() => systemSettings.openAppSettings()}
            />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
