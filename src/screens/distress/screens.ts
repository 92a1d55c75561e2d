import type { ScreenDefinitions } from '../../navigation/screenDefinitions';
import EmergencyContactFormScreen from './EmergencyContactFormScreen';
import EmergencyContactsScreen from './EmergencyContactsScreen';

export type DistressParams = {
  EmergencyContacts: undefined;
  EmergencyContactForm: { contactId?: string };
};

export const distressScreens: ScreenDefinitions<DistressParams> = {
  EmergencyContacts: { getComponent: () => EmergencyContactsScreen },
  EmergencyContactForm: { getComponent: () => EmergencyContactFormScreen },
};
