import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dices from 'lucide-react-native/icons/dices';
import Grid from 'lucide-react-native/icons/grid-3x3';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { Dialog } from '../../components/Dialog';
import { Point } from '../../components/Point';
import { ALGORITHMS, CANDIDATE_NAMES } from '../../recommend/algorithms';
import { MIN_RATINGS } from '../../recommend/needs';
import { MIN_IN_COMMON } from '../../recommend/predictors/userBased';

const { forYou, ucf, content, mf } = ALGORITHMS;
const NEEDS = `Needs ${MIN_RATINGS} of your ratings`;

export function Explainer({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Dialog
      title="How picks are made"
      text="All on your phone. Nothing is sent anywhere."
      onDismiss={onDismiss}
    >
      <Point
        icon={Sparkles}
        title={forYou.name}
        text={`${forYou.summary} It is ordered for fit and variety, not by stars alone. ${NEEDS}.`}
      />
      <Point
        icon={Users}
        title={ucf.name}
        text={`${ucf.summary} ${NEEDS}, and someone with ${MIN_IN_COMMON} movies in common.`}
      />
      <Point
        icon={Clapperboard}
        title={content.name}
        text={`${content.summary} A 50% match is neither for nor against. ${NEEDS}, and nobody else's.`}
      />
      <Point
        icon={Grid}
        title={mf.name}
        text={`${mf.summary} ${NEEDS}, and someone else's.`}
      />
      <Point
        icon={ShieldCheck}
        title={CANDIDATE_NAMES.safeBets}
        text="The picks with most behind them: your kind of movie, and well liked."
      />
      <Point
        icon={Dices}
        title={CANDIDATE_NAMES.longShots}
        text="The highest scores of all, even if they rest on one person's word."
      />
    </Dialog>
  );
}
