import type { Language } from '@sorte-perto/domain/player';

const REASONS: Record<Language, Record<'location' | 'motion' | 'localNetwork', string>> = {
  pt: {
    location: 'A localização serve para mostrar os mediadores mais próximos enquanto usa a app.',
    motion: 'A Sorte Perto não lê os seus dados de movimento e funciona sem este acesso.',
    localNetwork: 'Esta versão de desenvolvimento liga-se a um servidor na sua rede.',
  },
  en: {
    location: 'Your location is used to show the nearest retailers while you use the app.',
    motion: 'Sorte Perto does not read your motion data and works without this access.',
    localNetwork: 'This development build connects to a server on your network.',
  },
};

/**
 * The app asks only for location while in use. Apple wants the other location and motion texts
 * because expo-location holds code that could ask for those too.
 */
export function usageTexts(language: Language, isRelease: boolean): Record<string, string> {
  const { location, motion, localNetwork } = REASONS[language];
  return {
    NSLocationWhenInUseUsageDescription: location,
    NSLocationAlwaysAndWhenInUseUsageDescription: location,
    NSLocationAlwaysUsageDescription: location,
    NSMotionUsageDescription: motion,
    ...(!isRelease && { NSLocalNetworkUsageDescription: localNetwork }),
  };
}
