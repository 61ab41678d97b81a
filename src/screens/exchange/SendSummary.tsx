import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { tallyOutgoing } from '../../exchange/outgoing';
import { counted, dotted, formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';

export function useSendSummary() {
  const { sent, kept, leftOut } = useData(data => tallyOutgoing(data.ratings));
  return {
    label: `${counted(sent, 'shared rating')} will be sent`,
    detail:
      dotted(
        kept > 0 && `${formatCount(kept)} kept private`,
        leftOut > 0 && `${formatCount(leftOut)} over the limit`,
        sent === 0 && 'You can still receive',
      ) || 'See which ones',
  };
}

export function SendSummary() {
  const navigation = useAppNavigation();
  return (
    <RowCard>
      <PressRow
        {...useSendSummary()}
        onPress={() => navigation.navigate('SendPreview')}
      />
    </RowCard>
  );
}
