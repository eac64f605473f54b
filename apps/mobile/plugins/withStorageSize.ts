import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' } as const;

/** Android's default of 6 MB is too tight: a sync holds the old list until the new one is whole. */
const withStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((line) => !('key' in line && line.key === SIZE.key));
    return { ...mod, modResults: [...others, SIZE] };
  });

export default withStorageSize;
