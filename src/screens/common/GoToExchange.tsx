import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';

/** The way on from any screen that is empty for want of peers. */
export function GoToExchange() {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Go to Exchange"
      icon={ArrowLeftRight}
      onPress={() => navigation.popTo('Tabs', { screen: 'Exchange' })}
    />
  );
}
