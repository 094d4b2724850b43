import { state } from './state';

export const getLocales = () => [state.locale];
export const getCalendars = () => [{ timeZone: state.timeZone }];
