// How a screen is laid over another. A phone's own way is right.

export const presentation = 'card';

export const screenLayout = undefined;
