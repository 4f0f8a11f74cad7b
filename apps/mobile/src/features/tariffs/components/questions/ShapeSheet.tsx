import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/Banner';
import { Explanation } from '@/shared/components/Explanation';
import { ListRow } from '@/shared/components/ListRow';
import { Segments } from '@/shared/components/Segments';
import { Sheet } from '@/shared/components/Sheet';
import { likelyRegion, SHAPES_BY_REGION, type Region, type ShapeName } from '../../form/shapes';

const REGIONS = Object.keys(SHAPES_BY_REGION) as Region[];

interface Props {
  currency: string;
  /** The form has answers already. */
  replaces: boolean;
  onChoose: (shape: ShapeName) => void;
  onClose: () => void;
}

export function ShapeSheet({ currency, replaces, onChoose, onClose }: Props) {
  const { t } = useTranslation('tariffs');
  const [region, setRegion] = useState(likelyRegion(currency));
  return (
    <Sheet visible title={t('shapes.title')} onClose={onClose}>
      <Explanation>{t('shapes.intro')}</Explanation>
      <Segments
        label={t('shapes.region')}
        options={REGIONS.map((value) => ({ value, label: t(`shapes.regions.${value}`) }))}
        value={region}
        onChange={setRegion}
      />
      {SHAPES_BY_REGION[region].map((shape) => (
        <ListRow
          key={shape}
          title={t(`shapes.${shape}`)}
          subtitle={t(`shapes.${shape}Detail`)}
          onPress={() => onChoose(shape)}
        />
      ))}
      {replaces && <Banner tone="warning" message={t('shapes.replaces')} />}
    </Sheet>
  );
}
