import { state } from './state';

export const hasStringAsync = async () => state.clipboard.text !== '';
export const hasUrlAsync = async () => state.clipboard.url !== null;
export const getStringAsync = async () => (state.clipboard.refused ? '' : state.clipboard.text);
export const getUrlAsync = async () => (state.clipboard.refused ? null : state.clipboard.url);
