import { useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Inline } from '../../components/Stack';
import { listOf } from '../../lib/rows';
import { counted } from '../../lib/text';
import { useData, useFoyer } from '../../stores/hooks';

/** Offers to share what an import left private, and nothing that the owner made so. */
export function ShareImported() {
  const { library } = useFoyer();
  const ratings = useData(data => data.ratings);
  const ids = useMemo(
    () =>
      listOf(ratings).flatMap(({ movieId, privateByDefault }) =>
        privateByDefault ? movieId : [],
      ),
    [ratings],
  );
  return (
    ids.length > 0 && (
      <Card>
        <AppText variant="small" tone="soft">
          {counted(ids.length, 'imported rating is', 'imported ratings are')}{' '}
          private, so nobody you meet will get{' '}
          {ids.length === 1 ? 'it' : 'them'}.
        </AppText>
        <Inline wrap>
          <Button
            label="Share"
            spoken="Share the imported ratings"
            variant="outlined"
            compact
            grow
            onPress={() => library.setShared(ids, true)}
          />
          <Button
            label="Keep private"
            variant="neutral"
            compact
            grow
            onPress={() => library.setShared(ids, false)}
          />
        </Inline>
      </Card>
    )
  );
}
