import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import Lock from 'lucide-react-native/icons/lock';
import Sheet from 'lucide-react-native/icons/sheet';
import Star from 'lucide-react-native/icons/star';
import Tv from 'lucide-react-native/icons/tv';
import { AppText } from '../../components/AppText';
import { Card, Section } from '../../components/Card';
import { Point } from '../../components/Point';
import { IMPORT_LIMITS, MB } from '../../files/import/limits';
import { formatCount } from '../../lib/text';
import { Page } from '../common/Screen';

/** What can be chosen, and how to get it. */
export function Sources() {
  return (
    <Page>
      <AppText tone="soft">
        The file is read on this phone, and you see what is in it before
        anything is saved.
      </AppText>
      <Section title="From Foyer">
        <Card>
          <Point
            icon={ArchiveRestore}
            title="A backup or a JSON export"
            text="Brings back your ratings, diary, watchlist and the people you met."
          />
          <Point
            icon={Lock}
            title="A file sealed for you"
            text="Brings its sender's shared ratings, as an exchange would."
          />
        </Card>
      </Section>
      <Section
        title="From somewhere else"
        note={`Up to ${IMPORT_LIMITS.fileBytes / MB} MB and ${formatCount(IMPORT_LIMITS.rows)} entries.`}
      >
        <Card>
          <Point
            icon={Clapperboard}
            title="Letterboxd"
            text="On letterboxd.com: Settings, Data, Export your data. Choose the whole zip, to bring your diary and reviews too."
          />
          <Point
            icon={Star}
            title="IMDb"
            text="On imdb.com: Your ratings or Your watchlist, then Export. The CSV appears at imdb.com/exports."
          />
          <Point
            icon={Tv}
            title="Trakt"
            text="On trakt.tv: Settings, Data, Export. Choose the whole zip."
          />
          <Point
            icon={Film}
            title="MovieLens"
            text="On movielens.org: Settings, then export your ratings."
          />
          <Point
            icon={Sheet}
            title="Another app, or a spreadsheet"
            text="Any CSV or JSON list of movies, such as Simkl's, TMDB's or Criticker's. Foyer asks about what it can't tell."
          />
        </Card>
      </Section>
    </Page>
  );
}
