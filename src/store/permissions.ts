import type { StateAccess } from './storeContext';

export async function readLocationPermissions({ services, setState }: StateAccess): Promise<void> {
  setState({ locationPermissions: await services.location.getPermissions() });
}

export async function readNotificationPermission({
  services,
  setState,
}: StateAccess): Promise<void> {
  setState({ notificationPermission: await services.scheduler.getPermissionState() });
}

/** A failed read keeps the last known permission; `syncAlarms` reports such a failure. */
export async function refreshPermissions(context: StateAccess): Promise<void> {
  await Promise.allSettled([readLocationPermissions(context), readNotificationPermission(context)]);
}

/** Shows a system prompt, then reads the resulting permissions. A failed prompt grants nothing. */
export async function promptForPermission(
  context: StateAccess,
  request: () => Promise<unknown>,
): Promise<void> {
  await Promise.allSettled([request()]);
  await refreshPermissions(context);
}

export async function promptForNotificationsOnce(context: StateAccess): Promise<void> {
  if (context.getState().notificationPermission !== 'undetermined') return;
  await promptForPermission(context, () => context.services.scheduler.requestPermission());
}
