import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import { corners, palette, sizes, space } from '../../theme';

export function FindMovieButton() {
  const navigation = useAppNavigation();
  const overNotice = useStore(
    useFoyer().notices.state,
    state => state.notice !== null,
  );
  return (
    <Tappable
      label="Search"
      onPress={() => navigation.navigate('MovieSearch')}
      style={[styles.button, overNotice && styles.lifted]}
    >
      <Icon shape={Plus} tone="ink" size={26} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.l,
    bottom: space.l,
    width: sizes.bar,
    height: sizes.bar,
    alignItems: 'center',
    borderRadius: corners.round,
    backgroundColor: palette.gold,
  },
  lifted: { bottom: 104 },
});
