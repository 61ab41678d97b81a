import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { palette, sizes, space } from '../theme';
import { Announced } from './Announced';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconShape } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { useLargeText } from './useLargeText';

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
  const button = action && <Button variant="plain" compact {...action} />;
  const isStacked = useLargeText();
  return (
    <View style={[styles.strip, action && styles.withAction]}>
      <Inline style={styles.line}>
        <Icon shape={icon} tone="info" size={16} />
        <Announced fill style={styles.text}>
          {text}
        </Announced>
        {!isStacked && button}
        {close && <IconButton icon={X} {...close} />}
      </Inline>
      {isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.l, backgroundColor: palette.infoWash },
  withAction: { paddingRight: space.xs },
  line: { minHeight: sizes.touch },
  text: { paddingVertical: space.s },
});
