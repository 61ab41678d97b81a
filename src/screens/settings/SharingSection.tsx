import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import { useMemo } from 'react';
import { RowCard, Section } from '../../components/Card';
import { SwitchRow } from '../../components/CardRows';
import { ConfirmedRow } from '../../components/ConfirmedRow';
import { listOf } from '../../lib/rows';
import { counted, formatCount } from '../../lib/text';
import { useData, useFoyer } from '../../stores/hooks';

export function SharingSection() {
  const { profile, library } = useFoyer();
  const defaultShare = useData(data => data.profile.defaultShare);
  const ratings = useData(data => data.ratings);
  const shared = useMemo(
    () => listOf(ratings).filter(rating => rating.shared).length,
    [ratings],
  );
  const kept = ratings.size - shared;
  const setAll = (on: boolean) => library.setShared([...ratings.keys()], on);
  return (
    <Section
      title="Sharing"
      note={`${formatCount(shared)} shared, ${formatCount(kept)} private. A rating that has been sent cannot be taken back.`}
    >
      <RowCard>
        <SwitchRow
          label="Share new ratings"
          on={defaultShare}
          onChange={on => profile.prefer({ defaultShare: on })}
        />
        <ConfirmedRow
          label="Share all"
          icon={Radio}
          disabled={kept === 0}
          question={`${counted(kept, 'private rating')} will be sent from your next exchange on.`}
          answer="Share"
          onConfirm={() => setAll(true)}
        />
        <ConfirmedRow
          label="Make all private"
          icon={Lock}
          disabled={shared === 0}
          question={`${counted(shared, 'shared rating')} will no longer be sent.${library.copiesNote()}`}
          answer="Make private"
          onConfirm={() => setAll(false)}
        />
      </RowCard>
    </Section>
  );
}
