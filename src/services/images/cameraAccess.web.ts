// The status is live. Asking for it at the tap could outlast the gesture that a file chooser needs.
let permission: PermissionStatus | undefined;
navigator.permissions?.query({ name: 'camera' }).then(
  (status) => (permission = status),
  // A browser that does not know this permission refuses nothing.
  () => undefined
);

export async function requestCameraAccess(): Promise<boolean> {
  return permission?.state !== 'denied';
}
