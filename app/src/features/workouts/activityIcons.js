import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Trees from 'lucide-react-native/icons/trees';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';

export const ACTIVITY_ICONS = {
  walk: Footprints,
  run: SportShoe,
  ride: Bike,
  swim: WavesLadder,
  pilates: PersonStanding,
  yoga: Flower2,
  gym: Dumbbell,
  dance: Music,
  class: HeartPulse,
  hike: Trees,
  racket: CircleDot,
  team: Volleyball,
  climb: Mountain,
  other: Activity,
};
