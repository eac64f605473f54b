import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCHEMES = ['geo', 'tel'];

/** Since Android 11, `canOpenURL` is false for any scheme that the manifest does not name. */
const withLinkQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { queries } = mod.modResults.manifest;
    const named = queries
      .flatMap(({ intent = [] }) => intent)
      .flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    const intent = SCHEMES.filter((scheme) => !named.includes(scheme)).map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    if (intent.length > 0) queries.push({ intent });
    return mod;
  });

export default withLinkQueries;
