export { MainFrame as default } from '@/components/frame/MainFrame';

export const unstable_settings = { anchor: 'index' };
