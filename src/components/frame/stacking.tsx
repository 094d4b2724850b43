// How one screen covers another. Phones use the router's defaults.

export const presentation = 'card';

export const screenLayout = undefined;
