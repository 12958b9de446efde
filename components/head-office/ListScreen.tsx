import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { WriteButton } from '@/components/ui/write-button';
import { useIsWide } from '@/hooks/useIsWide';

interface ListScreenProps {
  title: string;
  addLabel: string;
  onAdd(): void;
  children: ReactNode;
}

/** The frame of a `PagedList` with an add button: pinned below it on a phone, in the header on a tablet. */
export function ListScreen({ title, addLabel, onAdd, children }: ListScreenProps): ReactElement {
  const isWide = useIsWide();
  const addButton = <WriteButton icon={Plus} label={addLabel} onPress={onAdd} />;
  return (
    <Screen title={title} actions={isWide && addButton} footer={!isWide && addButton} isScrollable={false}>
      {children}
    </Screen>
  );
}
