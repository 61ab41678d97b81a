import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

const Held = memo(
  ({ children }: { children: ReactNode; isCovered: boolean }) => children,
  (_, { isCovered }) => isCovered,
);

/** Takes new children only while its screen is the open one. */
export const HeldWhileCovered = ({ children }: { children: ReactNode }) => (
  <Held isCovered={!useIsFocused()}>{children}</Held>
);
