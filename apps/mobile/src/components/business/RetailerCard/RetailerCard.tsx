import type { Point } from '@sorte-perto/domain/distance';
import { SOLD_GAME_IDS } from '@sorte-perto/domain/games';
import { diallablePhone } from '@sorte-perto/domain/phone';
import type { Retailer } from '@sorte-perto/domain/retailer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spread } from '@/components/layout/Spread';
import { Card } from '@/components/ui/Card';
import { Remark } from '@/components/ui/Remark';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { distanceTo, spacedPhone } from '@/i18n/retailerText';
import type { Catalog } from '@/services/catalog/Catalog';
import { radius, space, themedStyles } from '@/theme';

interface RetailerCardProps {
  catalog: Catalog;
  retailer: Retailer;
  fix: Point | null;
}

export function RetailerCard({ catalog, retailer, fix }: RetailerCardProps): ReactNode {
  const styles = useStyles();
  const wording = useWording();
  const { t } = wording;
  const phone = diallablePhone(retailer.phone);
  const games = SOLD_GAME_IDS.filter((game) => retailer.games.includes(game));
  const areas = [
    catalog.municipality(retailer.municipalityCode),
    catalog.district(retailer.districtCode),
  ];
  const lines = [
    retailer.address,
    `${retailer.postcode} ${retailer.locality}`,
    areas.flatMap((area) => area?.name ?? []).join(' · '),
    phone && spacedPhone(phone),
  ];

  return (
    <Card raised>
      <Spread>
        <Text variant="title" role="heading" aria-level={2}>
          {retailer.name}
        </Text>
        {fix && (
          <Text color="primary" strong>
            {distanceTo(wording, retailer, fix)}
          </Text>
        )}
      </Spread>
      <Text color="onSurfaceVariant" selectable>
        {lines.filter(Boolean).join('\n')}
      </Text>
      {games.length > 0 && (
        <View style={styles.games}>
          {games.map((game) => (
            <Text key={game} variant="small" strong style={styles.game}>
              {t(`games.${game}`)}
            </Text>
          ))}
        </View>
      )}
      {retailer.precision !== 'exact' && (
        <Remark tone="warning" icon="map-marker-question" text={t('retailer.approximate')} />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  games: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
  game: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
