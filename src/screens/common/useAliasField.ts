import { useState } from 'react';
import {
  aliasLength,
  aliasProblem,
  MAX_ALIAS_LENGTH,
} from '../../people/alias';
import { useData, useFoyer } from '../../stores/hooks';

/** The props of a `TextField` for the owner's alias, and how to save it. */
export function useAliasField(onSaved?: () => void) {
  const { profile } = useFoyer();
  const [typed, setTyped] = useState(useData(data => data.profile.alias));
  const [tried, setTried] = useState(false);
  const problem = aliasProblem(typed);
  const length = aliasLength(typed);

  async function save() {
    setTried(true);
    if (!problem && (await profile.setAlias(typed))) {
      onSaved?.();
    }
  }

  return {
    save,
    field: {
      label: 'Your alias',
      value: typed,
      onChangeText: setTyped,
      onSubmitEditing: save,
      autoCorrect: false,
      error: tried || length > 0 ? problem : null,
      hint: `People nearby see it while you exchange. ${length}/${MAX_ALIAS_LENGTH}`,
    },
  };
}
