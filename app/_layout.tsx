export { AppFrame as default } from '@/components/frame/AppFrame';
export { CrashScreen as ErrorBoundary } from '@/components/frame/CrashScreen';

// A screen opened by its address or by a reminder has the lists under it.
export const unstable_settings = { anchor: '(main)' };
