import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/routes';

export function HelpButton() {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={CircleHelp}
      label="Exchange help"
      onPress={() => navigation.navigate('ExchangeHelp')}
    />
  );
}
