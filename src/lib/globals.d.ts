/** React Native provides it, and its types leave it out. */
declare const performance: { now(): number };
