import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PixelAvatar } from '../../components/PixelAvatar';
import { Inline, Stack } from '../../components/Stack';
import { IsScreenOpen } from '../../components/tapGuard';
import { Tappable } from '../../components/Tappable';
import { useAppNavigation, useGoBack } from '../../navigation/routes';
import { useData } from '../../stores/hooks';
import { palette, sizes, space } from '../../theme';
import { ScreenNotice } from './Notices';

interface Props {
  title: string;
  /** One icon button, at the header's right. */
  action?: ReactNode;
  /** The screen's main buttons, which stay in view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A tab: the owner's avatar, which opens Settings, and a centred title. */
export function TabScreen({ title, action, footer, children }: Props) {
  const navigation = useAppNavigation();
  const peerId = useData(data => data.profile.peerId);
  return (
    <Frame>
      <Header>
        <Tappable
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.corner}
        >
          <PixelAvatar peerId={peerId} />
        </Tappable>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          centered
          fill
        >
          {title}
        </AppText>
        <View style={styles.corner}>{action}</View>
      </Header>
      <Body footer={footer}>{children}</Body>
    </Frame>
  );
}

/** A screen opened from another: a back arrow and a title beside it. */
export function PushedScreen({ title, action, footer, children }: Props) {
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  return (
    <Frame style={{ paddingBottom: bottom }}>
      <Header>
        <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.25}
          fill
        >
          {title}
        </AppText>
        {action}
      </Header>
      <Body footer={footer}>{children}</Body>
    </Frame>
  );
}

/** A screen's content, when it is sections rather than a list. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {children}
    </ScrollView>
  );
}

function Frame(view: ViewProps) {
  return (
    <IsScreenOpen value={useAppNavigation().isFocused}>
      <Stack fill {...view} />
    </IsScreenOpen>
  );
}

function Header({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Inline style={styles.bar}>{children}</Inline>
    </View>
  );
}

function Body({ footer, children }: Pick<Props, 'footer' | 'children'>) {
  // The header answers the tap at once, and the content follows it.
  const drawn = useDeferredValue(true, false);
  return (
    <>
      <Stack testID="content" fill>
        {drawn && children}
      </Stack>
      <ScreenNotice />
      {!!footer && (
        <Stack gap="s" style={styles.footer}>
          {footer}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  bar: { minHeight: sizes.bar, paddingHorizontal: space.s },
  corner: { minWidth: sizes.touch, alignItems: 'center' },
  page: {
    flexGrow: 1,
    gap: space.xl,
    padding: space.l,
    paddingBottom: space.xl,
  },
  footer: {
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
});
