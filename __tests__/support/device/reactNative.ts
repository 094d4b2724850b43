// For benchmarks, which run without Jest: all that the services and the fakes ask of React Native.
export const Platform = { OS: 'ios' };
export const Image = {};
