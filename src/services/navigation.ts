import { router, type Href } from 'expo-router';

export const wishRoute = (id: string): Href => `/wish/${id}`;

/** `navigate` does not stack a screen twice, so a double tap opens it once. */
export function openWish(id: string): void {
  router.navigate(wishRoute(id));
}

export function openEditor(id: string, isNew: boolean, failure?: string): void {
  router.navigate(`/wish/${id}/${isNew ? 'new' : 'edit'}${failure ? `?failure=${failure}` : ''}`);
}

export function openView(viewId: string): void {
  router.navigate(`/list/${viewId}`);
}

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by its address has nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
