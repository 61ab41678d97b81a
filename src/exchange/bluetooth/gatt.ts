/** A change to frames or to the handshake takes a new service UUID. */
export const SERVICE_UUID = 'fc2031c4-6ae5-4ea8-948b-98a78ab090b8';

// One for each direction: on Android, writes and notifications race on one.
export const WRITE_UUID = 'fc2031c5-6ae5-4ea8-948b-98a78ab090b8';
export const NOTIFY_UUID = 'fc2031c6-6ae5-4ea8-948b-98a78ab090b8';
