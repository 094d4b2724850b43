// The status object updates itself. A browser opens a file chooser only right after a tap, so there
// is no time to ask then. AppFrame loads this module at the start.
let permission: PermissionStatus | undefined;
navigator.permissions?.query({ name: 'camera' }).then(
  (status) => (permission = status),
  // A browser that does not know this permission refuses nothing.
  () => undefined
);

export async function hasCameraAccess(): Promise<boolean> {
  return permission?.state !== 'denied';
}

/** A browser's file chooser asks by itself. */
export const requestCameraAccess = hasCameraAccess;
