import ISO6391 from 'iso-639-1';

export const languageName = (code: string | null) =>
  ISO6391.getName(code ?? '');

/** "2h 16m", "45m", or nothing where it is unknown. */
export const formatRuntime = (minutes = 0) =>
  [
    minutes >= 60 && `${Math.floor(minutes / 60)}h`,
    minutes % 60 && `${minutes % 60}m`,
  ]
    .filter(Boolean)
    .join(' ');
