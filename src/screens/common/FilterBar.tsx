import { range } from 'es-toolkit/math';
import { upperFirst } from 'es-toolkit/string';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chips } from '../../components/Chips';
import { Dialog } from '../../components/Dialog';
import { Strip } from '../../components/Strip';
import { Tappable } from '../../components/Tappable';
import { MOODS } from '../../model/labels';
import { NOT_ENGLISH, type MovieFilter } from '../../movies/filter';
import { GENRES } from '../../movies/movie';
import { moodAdjective } from '../../recommend/reasons/qualities';
import { corners, palette } from '../../theme';
import { languageName } from './movieWords';

type Field = keyof MovieFilter;

/** Those of which the catalogue has most. */
// prettier-ignore
const LANGUAGES = [
  'ar', 'bn', 'cs', 'da', 'de', 'es', 'fa', 'fr', 'hi', 'it', 'ja', 'ko', 'ml',
  'nl', 'no', 'pl', 'pt', 'ru', 'sv', 'ta', 'te', 'th', 'tr', 'zh',
];

const alphabetical = (
  values: readonly string[],
  nameOf: (value: string) => string,
) =>
  Object.fromEntries(
    values
      .map(value => [value, nameOf(value)] as const)
      .sort((a, b) => (a[1] < b[1] ? -1 : 1)),
  );

const OPTIONS: Record<Field, Record<string, string>> = {
  genre: alphabetical(GENRES, String),
  mood: alphabetical(MOODS, mood => upperFirst(moodAdjective(mood)!)),
  length: {
    under90: 'Under 90m',
    under120: 'Under 2h',
    over120: '2h or more',
  } satisfies Record<NonNullable<MovieFilter['length']>, string>,
  language: {
    en: 'English',
    [NOT_ENGLISH]: 'Not English',
    ...alphabetical(LANGUAGES, languageName),
  },
  decade: alphabetical(range(1920, 2030, 10).map(String), year => `${year}s`),
};

/** A row of five buttons, each of which narrows a list of movies in one way. */
export const FilterBar = memo(function FilterBarOf({
  filter,
  onChange,
}: {
  filter: MovieFilter;
  onChange: (filter: MovieFilter) => void;
}) {
  const [open, setOpen] = useState<Field | null>(null);

  function choose(field: Field, value?: string) {
    setOpen(null);
    onChange({ ...filter, [field]: value });
  }

  return (
    <Strip gap={6}>
      {(Object.keys(OPTIONS) as Field[]).map(field => {
        const chosen = OPTIONS[field][filter[field] ?? ''];
        return (
          <Tappable
            key={field}
            label={`${upperFirst(field)}: ${chosen ?? 'any'}`}
            onPress={() => setOpen(field)}
            style={styles.target}
          >
            <AppText
              variant="small"
              tone={chosen ? 'gold' : 'soft'}
              centered
              style={[styles.chip, !!chosen && styles.chosen]}
            >
              {chosen ?? upperFirst(field)}
            </AppText>
          </Tappable>
        );
      })}
      {open && (
        <Dialog
          title={upperFirst(open)}
          confirm={
            filter[open]
              ? { label: `Any ${open}`, onPress: () => choose(open) }
              : undefined
          }
          dismissLabel="Close"
          onDismiss={() => setOpen(null)}
        >
          <Chips
            label={upperFirst(open)}
            options={OPTIONS[open]}
            chosen={filter[open] ?? null}
            onChoose={value => choose(open, value)}
          />
        </Dialog>
      )}
    </Strip>
  );
});

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  chip: {
    padding: 6,
    borderRadius: corners.regular,
    borderWidth: 1,
    borderColor: palette.line,
  },
  chosen: { borderColor: palette.gold },
});
