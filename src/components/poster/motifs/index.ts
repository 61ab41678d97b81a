export * from './buildings';
export * from './faces';
export * from './geometry';
export * from './landscapes';
export * from './objects';
export * from './skies';
