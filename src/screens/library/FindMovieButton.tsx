import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useAppNavigation } from '../../navigation/routes';
import { corners, palette } from '../../theme';

export function FindMovieButton() {
  const navigation = useAppNavigation();
  return (
    <Tappable label="Search" onPress={() => navigation.navigate('MovieSearch')}>
      <View style={styles.face}>
        <Icon shape={Plus} tone="ink" size={22} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  face: {
    alignSelf: 'center',
    padding: 5,
    borderRadius: corners.regular,
    backgroundColor: palette.gold,
  },
});
