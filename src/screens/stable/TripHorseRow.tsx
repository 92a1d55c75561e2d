import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import HorsePhoto from './HorsePhoto';
import { describeHorse } from './labels';
import { useHorse } from './useStable';

/** The horse of the user's own trip; nothing once that horse is deleted. */
export default function TripHorseRow({ horseId }: { horseId: string }) {
  const navigation = useNavigation();
  const horse = useHorse(horseId).currentData?.horse;
  if (!horse) return null;
  return (
    <ListRow
      title={horse.name}
      subtitle={describeHorse(horse)}
      leading={<HorsePhoto url={horse.photoUrl} size={40} />}
      onPress={() => navigation.navigate('HorseDetail', { horseId })}
    />
  );
}
