export * from './common';
export * from './journal';
export * from './session';
export * from './boards';
export * from './customSpots';
export * from './browse';
