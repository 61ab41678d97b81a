import { RowCard } from '../../components/Card';
import { PressRow } from '../../components/CardRows';
import { Stack } from '../../components/Stack';
import { tallyOutgoing } from '../../exchange/outgoing';
import { counted, dotted, formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { ShareImported } from '../files/ShareImported';

export function useSendSummary() {
  const { sent, kept, later } = useData(data => tallyOutgoing(data.ratings));
  const hasMetAnyone = useData(data => data.peers.size > 0);
  return {
    label: `${counted(sent, 'shared rating')} will be sent`,
    detail:
      [
        dotted(
          kept > 0 && `${formatCount(kept)} kept private`,
          later > 0 && `${formatCount(later)} more in further exchanges`,
        ),
        sent === 0
          ? 'You can still receive'
          : hasMetAnyone && 'People you met get only changes',
      ]
        .filter(Boolean)
        .join('\n') || 'See which ones',
  };
}

/** Only their phone knows what it still holds, and it says so once both have accepted. */
export function useSendPromise(peerId: string | null) {
  const { label } = useSendSummary();
  const { sent, later } = useData(data => tallyOutgoing(data.ratings));
  return peerId && sent > 0
    ? `What they lack of your ${counted(sent + later, 'shared rating')} will be sent`
    : label;
}

export function SendSummary() {
  const navigation = useAppNavigation();
  return (
    <Stack gap="s">
      <RowCard>
        <PressRow
          {...useSendSummary()}
          onPress={() => navigation.navigate('SendPreview')}
        />
      </RowCard>
      <ShareImported />
    </Stack>
  );
}
