import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dices from 'lucide-react-native/icons/dices';
import Grid from 'lucide-react-native/icons/grid-3x3';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import { Dialog } from '../../components/Dialog';
import { Point } from '../../components/Point';
import { MIN_RATINGS } from '../../recommend/needs';
import { MIN_IN_COMMON } from '../../recommend/userBased';
import { ALGORITHM_NAMES as names } from '../common/algorithmNames';
import { ALGORITHM_SUMMARIES as summaries, CANDIDATE_NAMES } from './wording';

const NEEDS = `Needs ${MIN_RATINGS} of your ratings`;

export function Explainer({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Dialog
      title="How picks are made"
      text="All on your phone. Nothing is sent anywhere."
      onDismiss={onDismiss}
    >
      <Point
        icon={Users}
        title={names.ucf}
        text={`${summaries.ucf} ${NEEDS}, and a peer with ${MIN_IN_COMMON} movies in common.`}
      />
      <Point
        icon={Clapperboard}
        title={names.content}
        text={`${summaries.content} A 50% match is neither for nor against. ${NEEDS}, and nobody else's.`}
      />
      <Point
        icon={Grid}
        title={names.mf}
        text={`${summaries.mf} ${NEEDS}, and a peer.`}
      />
      <Point
        icon={ShieldCheck}
        title={CANDIDATE_NAMES.safeBets}
        text="The picks with most behind them: well known, or liked by people who watch what you watch."
      />
      <Point
        icon={Dices}
        title={CANDIDATE_NAMES.longShots}
        text="The highest scores of all, even if they rest on one person's word."
      />
    </Dialog>
  );
}
