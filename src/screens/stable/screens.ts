import type { CareType, Vaccine } from '../../api/generated/endpoints';
import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import AddCareScreen from './AddCareScreen';
import CareLogScreen from './CareLogScreen';
import ContactFormScreen from './ContactFormScreen';
import EditCareScreen from './EditCareScreen';
import HorseDetailScreen from './HorseDetailScreen';
import HorseFormScreen from './HorseFormScreen';
import HorseRidesScreen from './HorseRidesScreen';
import LinkProfessionalScreen from './LinkProfessionalScreen';
import MyStableScreen from './MyStableScreen';

export type StableParams = {
  MyStable: undefined;
  HorseDetail: { horseId: string };
  HorseForm: { horseId?: string } | undefined;
  HorseRides: { horseId: string };
  CareLog: { horseId: string };
  AddCare: { horseId?: string; type?: CareType; vaccine?: Vaccine | null } | undefined;
  EditCare: { recordId: string };
  LinkProfessional: { horseId: string };
  ProfessionalContactForm: { horseId: string; professionalId?: string };
};

export const stableScreens: ScreenDefinitions<StableParams> = {
  MyStable: { getComponent: () => MyStableScreen, path: 'stable' },
  HorseDetail: { getComponent: () => HorseDetailScreen, path: 'horses/:horseId' },
  HorseForm: { getComponent: () => HorseFormScreen },
  HorseRides: { getComponent: () => HorseRidesScreen },
  CareLog: { getComponent: () => CareLogScreen },
  AddCare: { getComponent: () => AddCareScreen },
  EditCare: { getComponent: () => EditCareScreen },
  LinkProfessional: { getComponent: () => LinkProfessionalScreen },
  ProfessionalContactForm: { getComponent: () => ContactFormScreen },
};
