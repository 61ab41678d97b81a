import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Movie } from '../model/movie';
import { dotted, spokenList } from '../lib/text';
import { palette, space } from '../theme';
import { AppText } from './AppText';
import { Poster } from './poster/Poster';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

interface RowProps {
  detail?: string;
  /** Shown under the detail. Nothing in it can be pressed. */
  children?: ReactNode;
  /** What a screen reader says for the children. */
  spoken?: string;
  /** Controls of the row's own, at its right. */
  trailing?: ReactNode;
  /** Controls of the row's own, under it. */
  footer?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  picture,
  title,
  detail,
  children,
  spoken,
  trailing,
  footer,
  onPress,
}: RowProps & { picture: ReactNode; title: string }) {
  const content = (
    <>
      {picture}
      <Stack fill style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="small" tone="soft" numberOfLines={1}>
            {detail}
          </AppText>
        )}
        {children}
      </Stack>
    </>
  );
  return (
    <View testID="row" style={styles.row}>
      <View style={styles.top}>
        {onPress ? (
          <Tappable
            label={spokenList(title, detail, spoken)}
            onPress={() => onPress()}
            style={styles.main}
          >
            {content}
          </Tappable>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {trailing}
      </View>
      {footer}
    </View>
  );
}

export function MovieRow({ movie, ...row }: RowProps & { movie: Movie }) {
  return (
    <ListRow
      picture={<Poster movie={movie} width={44} />}
      title={movie.title}
      detail={dotted(movie.year, movie.director)}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.page,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: space.s },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 64,
    paddingVertical: 10,
    paddingLeft: space.l,
    paddingRight: space.s,
  },
  words: { gap: 2 },
});
