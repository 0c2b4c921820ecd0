import { ScrollScreen } from '../../components/scroll-screen';
import { useScreenTitle } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { PersonTrailSection } from './person-trail-section';

export function TrailScreen({ route: { params } }: ScreenProps<'Trail'>) {
  useScreenTitle(params.memberName);
  return (
    <ScrollScreen>
      <PersonTrailSection memberId={params.memberId} initialDate={params.date} />
    </ScrollScreen>
  );
}
