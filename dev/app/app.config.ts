import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from '../../apps/mobile/package.json';

import { readGeography } from './map/readGeography';

const config: ExpoConfig = {
  name: 'Sorte Perto',
  slug: 'sorteperto',
  version,
  platforms: ['web'],
  extra: { geography: readGeography() },
};

export default config;
