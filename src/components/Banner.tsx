import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { palette, sizes, space } from '../theme';
import { Announced } from './Announced';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconShape } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

/** A strip under the header, for a state that lasts. */
export function Banner({
  text,
  icon = Info,
  action,
  close,
}: {
  text: string;
  icon?: IconShape;
  action?: ButtonProps;
  close?: Pick<ButtonProps, 'label' | 'onPress'>;
}) {
  return (
    <Inline style={[styles.strip, action && styles.withAction]}>
      <Icon shape={icon} tone="info" size={16} />
      <Announced fill style={styles.text}>
        {text}
      </Announced>
      {action && <Button variant="plain" compact {...action} />}
      {close && <IconButton icon={X} {...close} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    paddingHorizontal: space.l,
    backgroundColor: palette.infoWash,
  },
  withAction: { paddingRight: space.xs },
  text: { paddingVertical: space.s },
});
