/** A picture in the app's own `posters` folder. A URL would tell its host what you watch. */
export const isBundledPoster = (path: string) =>
  /^posters\/[\w-]+\.(jpe?g|png|webp)$/.test(path);
