import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Inline, Stack } from './Stack';
import { Tappable } from './Tappable';

export function TickBox({
  label,
  detail,
  ticked,
  onChange,
  picture,
}: {
  label: string;
  detail?: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  picture?: ReactNode;
}) {
  return (
    <Tappable
      role="checkbox"
      label={label}
      accessibilityHint={detail}
      aria-checked={ticked}
      onPress={() => onChange(!ticked)}
    >
      <Inline gap="m">
        <Icon
          shape={ticked ? SquareCheck : Square}
          tone={ticked ? 'gold' : 'quiet'}
          size={22}
        />
        {picture}
        <Stack fill>
          <AppText>{label}</AppText>
          {!!detail && (
            <AppText variant="small" tone="soft">
              {detail}
            </AppText>
          )}
        </Stack>
      </Inline>
    </Tappable>
  );
}
