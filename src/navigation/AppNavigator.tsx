import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { KeyDialog } from '../screens/recovery/KeyDialog';
import { useData } from '../stores/hooks';
import { themeForNavigation } from '../theme/libraryThemes';
import { later } from './later';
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
        <Screen name="MovieSearch" component={later('MovieSearchScreen')} />
        <Screen name="MovieDetail" component={later('MovieDetailScreen')} />
        <Screen name="Filmography" component={later('FilmographyScreen')} />
        <Screen name="MovieForm" component={later('MovieFormScreen')} />
        <Screen name="SameMovie" component={later('SameMovieScreen')} />
        <Screen name="Viewing" component={later('ViewingScreen')} />
        <Screen name="Taste" component={later('TasteScreen')} />
        <Screen name="TasteMovies" component={later('TasteMoviesScreen')} />
        <Screen name="SendPreview" component={later('SendPreviewScreen')} />
        <Screen
          name="ExchangeResult"
          component={later('ExchangeResultScreen')}
        />
        <Screen name="PeerDetail" component={later('PeerDetailScreen')} />
        <Screen name="People" component={later('PeopleScreen')} />
        <Screen name="Feed" component={later('FeedScreen')} />
        <Screen name="SendFile" component={later('SendFileScreen')} />
        <Screen name="Club" component={later('ClubScreen')} />
        <Screen name="ClubForm" component={later('ClubFormScreen')} />
        <Screen name="ClubPhrase" component={later('ClubPhraseScreen')} />
        <Screen name="Evening" component={later('EveningScreen')} />
        <Screen name="WatchTogether" component={later('WatchTogetherScreen')} />
        <Screen name="HiddenMovies" component={later('HiddenMoviesScreen')} />
        <Screen name="Settings" component={later('SettingsScreen')} />
        <Screen name="Import" component={later('ImportScreen')} />
        <Screen name="ImportSearch" component={later('ImportSearchScreen')} />
        <Screen name="ExchangeHelp" component={later('ExchangeHelpScreen')} />
        <Screen name="Diagnostics" component={later('DiagnosticsScreen')} />
        <Screen name="About" component={later('AboutFoyerScreen')} />
      </Navigator>
      <KeyDialog />
    </NavigationContainer>
  );
}
