import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { Screen, type ScreenProps } from './screen';
import { WriteButton } from './write-button';

interface ListScreenProps extends Pick<ScreenProps, 'title' | 'subtitle' | 'isFullWidth' | 'children'> {
  addLabel: string;
  /** Undefined for a user who cannot add. */
  onAdd: (() => void) | undefined;
}

/** The frame of a `PagedList` with an add button: pinned below it on a phone, in the header on a tablet. */
export function ListScreen({ addLabel, onAdd, ...screenProps }: ListScreenProps): ReactElement {
  const isWide = useIsWide();
  const addButton = onAdd && <WriteButton icon={Plus} label={addLabel} onPress={onAdd} />;
  return (
    <Screen
      {...screenProps}
      actions={isWide && addButton}
      footer={!isWide && addButton}
      isScrollable={false}
    />
  );
}
