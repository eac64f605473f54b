import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCHEMES = ['geo', 'tel'];

/** Since Android 11, `canOpenURL` is false for any scheme that the manifest does not name. */
const withLinkQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const queries = (mod.modResults.manifest.queries[0] ??= {});
    const { intent = [] } = queries;
    const named = intent.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
    const missing = SCHEMES.filter((scheme) => !named.includes(scheme)).map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    queries.intent = [...intent, ...missing];
    return mod;
  });

export default withLinkQueries;
