import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { Button } from '../../components/Button';
import { useFoyer } from '../../stores/hooks';
import { ClubNight } from '../club/ClubNight';
import { useEvening, useEveningOutcome } from '../club/useClubNight';
import { TabScreen } from '../common/Screen';
import { HelpButton } from '../help/HelpButton';
import { EncounterSheet } from './EncounterSheet';
import { Invitation } from './Invitation';
import { NearbyPeers } from './NearbyPeers';
import { NoRadio, PermissionRefused } from './Obstacles';
import { useExchangeOutcome } from './useExchangeOutcome';
import { useExchange } from './useExchange';

const BODIES = {
  idle: Invitation,
  starting: Invitation,
  on: NearbyPeers,
  refused: PermissionRefused,
  unsupported: NoRadio,
};

export function ExchangeScreen() {
  const evening = useEvening();
  useExchangeOutcome();
  useEveningOutcome();
  return (
    <>
      {evening ? <ClubNight evening={evening} /> : <OneToOne />}
      <EncounterSheet />
    </>
  );
}

function OneToOne() {
  const { exchange } = useFoyer();
  const mode = useExchange(state => state.mode);
  const Body = BODIES[mode];

  return (
    <TabScreen
      title="Exchange"
      action={<HelpButton />}
      footer={
        mode === 'on' ? (
          <Button
            label="Stop exchange"
            variant="neutral"
            onPress={exchange.stop}
          />
        ) : (
          <Button
            label="Start exchange"
            icon={Bluetooth}
            variant={Body === Invitation ? 'filled' : 'outlined'}
            disabled={mode === 'starting'}
            onPress={exchange.start}
          />
        )
      }
    >
      <Body />
    </TabScreen>
  );
}
