import type { Language } from '@sorte-perto/domain/player';
import { getLocales } from 'expo-localization';

export const readDeviceLanguage = (): Language =>
  getLocales()[0].languageCode === 'pt' ? 'pt' : 'en';
