import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { FactRow } from '../../components/CardRows';
import { formatDayAndTime } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { useAppNavigation } from '../../navigation/routes';
import { useFoyer } from '../../stores/hooks';
import type { StepNamed } from '../../stores/files/importFlow';
import { Page } from '../common/Screen';
import { PeerBadge } from '../exchange/PeerBadge';
import { StepScreen } from './StepScreen';

export function SealedStep({ file }: StepNamed<'sealed'>) {
  const { imports } = useFoyer();
  return (
    <StepScreen
      title="Sealed for you"
      buttons={<Button label="Accept" onPress={imports.acceptSealed} />}
    >
      <Page>
        <PeerBadge peer={file.peer} />
        <Section note="It is kept as a meeting with no location. Nothing of yours is sent.">
          <RowCard>
            <FactRow label="Ratings" value={formatCount(file.ratings.length)} />
            <FactRow label="Sealed" value={formatDayAndTime(file.sentAt)} />
          </RowCard>
        </Section>
      </Page>
    </StepScreen>
  );
}

export function ReceivedStep({ sessionId }: StepNamed<'received'>) {
  const navigation = useAppNavigation();
  useEffect(
    () => navigation.replace('ExchangeResult', { sessionId }),
    [navigation, sessionId],
  );
  return null;
}
