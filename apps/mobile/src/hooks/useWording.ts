import { useTranslation } from 'react-i18next';

import { LOCALE_TAGS } from '@/i18n/i18n';
import { wordingFor, type Wording } from '@/i18n/wording';

export const useWording = (): Wording =>
  wordingFor(useTranslation().i18n.language === LOCALE_TAGS.en ? 'en' : 'pt');
