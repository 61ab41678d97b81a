import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { ClubFormScreen } from '../screens/club/ClubFormScreen';
import { ClubPhraseScreen } from '../screens/club/ClubPhraseScreen';
import { ClubScreen } from '../screens/club/ClubScreen';
import { EveningScreen } from '../screens/club/EveningScreen';
import { ViewingScreen } from '../screens/diary/ViewingScreen';
import { ExchangeResultScreen } from '../screens/exchange/ExchangeResultScreen';
import { SendFileScreen } from '../screens/exchange/SendFileScreen';
import { SendPreviewScreen } from '../screens/exchange/SendPreviewScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { ImportScreen } from '../screens/files/ImportScreen';
import { ImportSearchScreen } from '../screens/files/ImportSearchScreen';
import { ExchangeHelpScreen } from '../screens/help/ExchangeHelpScreen';
import { FilmographyScreen } from '../screens/movie/FilmographyScreen';
import { MovieDetailScreen } from '../screens/movie/MovieDetailScreen';
import { SameMovieScreen } from '../screens/movie/SameMovieScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PeerDetailScreen } from '../screens/people/PeerDetailScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { HiddenMoviesScreen } from '../screens/recommendations/HiddenMoviesScreen';
import { KeyDialog } from '../screens/recovery/KeyDialog';
import { MovieFormScreen } from '../screens/search/MovieFormScreen';
import { MovieSearchScreen } from '../screens/search/MovieSearchScreen';
import { AboutFoyerScreen } from '../screens/settings/AboutFoyerScreen';
import { DiagnosticsScreen } from '../screens/settings/DiagnosticsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TasteMoviesScreen } from '../screens/taste/TasteMoviesScreen';
import { TasteScreen } from '../screens/taste/TasteScreen';
import { WatchTogetherScreen } from '../screens/together/WatchTogetherScreen';
import { useData } from '../stores/hooks';
import { themeForNavigation } from '../theme/libraryThemes';
import type { AppRoutes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<AppRoutes>();

export function AppNavigator() {
  const onboarded = useData(data => data.profile.alias !== '');
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={themeForNavigation}
      documentTitle={{ enabled: false }}
    >
      <Navigator
        initialRouteName={onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false, animation }}
      >
        <Screen name="Onboarding" component={OnboardingScreen} />
        <Screen name="Tabs" component={Tabs} />
        <Screen name="MovieSearch" component={MovieSearchScreen} />
        <Screen name="MovieDetail" component={MovieDetailScreen} />
        <Screen name="Filmography" component={FilmographyScreen} />
        <Screen name="MovieForm" component={MovieFormScreen} />
        <Screen name="SameMovie" component={SameMovieScreen} />
        <Screen name="Viewing" component={ViewingScreen} />
        <Screen name="Taste" component={TasteScreen} />
        <Screen name="TasteMovies" component={TasteMoviesScreen} />
        <Screen name="SendPreview" component={SendPreviewScreen} />
        <Screen name="ExchangeResult" component={ExchangeResultScreen} />
        <Screen name="PeerDetail" component={PeerDetailScreen} />
        <Screen name="People" component={PeopleScreen} />
        <Screen name="Feed" component={FeedScreen} />
        <Screen name="SendFile" component={SendFileScreen} />
        <Screen name="Club" component={ClubScreen} />
        <Screen name="ClubForm" component={ClubFormScreen} />
        <Screen name="ClubPhrase" component={ClubPhraseScreen} />
        <Screen name="Evening" component={EveningScreen} />
        <Screen name="WatchTogether" component={WatchTogetherScreen} />
        <Screen name="HiddenMovies" component={HiddenMoviesScreen} />
        <Screen name="Settings" component={SettingsScreen} />
        <Screen name="Import" component={ImportScreen} />
        <Screen name="ImportSearch" component={ImportSearchScreen} />
        <Screen name="ExchangeHelp" component={ExchangeHelpScreen} />
        <Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Screen name="About" component={AboutFoyerScreen} />
      </Navigator>
      <KeyDialog />
    </NavigationContainer>
  );
}
