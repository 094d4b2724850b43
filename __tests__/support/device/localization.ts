import { state } from './state';

export const getLocales = () => [state.locale];
