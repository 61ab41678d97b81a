import { useFocusEffect } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Loading } from '../../components/Loading';
import { Stack } from '../../components/Stack';
import { QueryField } from '../../components/TextField';
import { MIN_RATINGS } from '../../recommend/needs';
import { MAX_QUERY_CHARS } from '../../movies/search/query';
import { useData, useFoyer } from '../../stores/hooks';
import { palette, space } from '../../theme';
import { PushedScreen } from '../common/Screen';
import { FirstRatings } from './FirstRatings';
import { Results } from './Results';
import { Starters } from './Starters';

export function MovieSearchScreen() {
  const { search } = useFoyer();
  const { typed, found, starters, source } = useStore(search.state);
  // Settled on arrival, so that nothing moves when the fifth rating is given.
  const [newcomer] = useState(useData(data => data.ratings.size < MIN_RATINGS));
  const query = typed.trim();

  // Also on coming back, when a movie may have been added or corrected.
  useFocusEffect(
    useCallback(() => {
      const oncePainted = setTimeout(search.refresh);
      return () => clearTimeout(oncePainted);
    }, [search]),
  );
  useEffect(() => search.leave, [search]);

  return (
    <PushedScreen
      title="Search"
      footer={newcomer && query === '' && <FirstRatings />}
    >
      <Stack style={styles.field}>
        <QueryField
          label="Title, director or actor"
          value={typed}
          onChangeText={search.type}
          onSubmitEditing={search.refresh}
          maxLength={MAX_QUERY_CHARS}
          // A keyboard would cover the movies that a newcomer is here to rate.
          autoFocus={!newcomer}
        />
      </Stack>
      {source === 'unreachable' && (
        <Banner
          icon={CloudOff}
          text="Offline – showing saved movies"
          action={{ label: 'Retry', onPress: search.refresh }}
        />
      )}
      {source === 'slow' && (
        <Banner
          icon={Hourglass}
          text="Still searching – showing saved movies"
        />
      )}
      {query === '' ? (
        <Starters movies={starters} />
      ) : found ? (
        <Results
          {...found}
          outdated={found.query !== query}
          onlySaved={source !== 'answered'}
        />
      ) : (
        <Loading text="Searching…" />
      )}
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
});
