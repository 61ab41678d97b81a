import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { Banner } from '../../components/Banner';
import { countUnanswered } from '../../files/import/unanswered';
import { counted } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData, useFoyer } from '../../stores/hooks';

export function UnansweredBanner() {
  const navigation = useAppNavigation();
  const { imports } = useFoyer();
  const count = useData(data => countUnanswered(data.unanswered));

  function review() {
    navigation.navigate('Import');
    imports.reviewUnanswered();
  }

  return (
    count > 0 && (
      <Banner
        icon={CircleQuestionMark}
        text={`${counted(count, 'movie')} still to import.`}
        action={{ label: 'Answer', onPress: review }}
      />
    )
  );
}
