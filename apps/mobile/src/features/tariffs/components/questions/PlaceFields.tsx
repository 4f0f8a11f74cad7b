import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { useHolidayPlaces } from '../../hooks/useHolidays';
import { PickField } from '../fields/PickField';

/** Codes; empty where none is chosen. */
export interface Place {
  country: string;
  region: string;
}

const optionOf = ({ code, name }: { code: string; name: string }) => ({
  value: code,
  label: name,
  keywords: code,
});

export function PlaceFields({
  value,
  onChange,
}: {
  value: Place;
  onChange: (place: Place) => void;
}) {
  const { t } = useTranslation('tariffs');
  const { data: places, error, refetch } = useHolidayPlaces();
  if (!places)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton height={72} />;

  const country = places.find(({ code }) => code === value.country);
  const regions = [{ code: '', name: t('holidays.wholeCountry') }, ...(country?.regions ?? [])];
  return (
    <>
      <PickField
        label={t('holidays.country')}
        value={value.country}
        shown={country?.name ?? t('choose')}
        options={() => places.map(optionOf)}
        onChange={(code) => onChange({ country: code, region: '' })}
      />
      {regions.length > 1 && (
        <PickField
          label={t('holidays.region')}
          value={value.region}
          shown={regions.find(({ code }) => code === value.region)?.name ?? ''}
          options={() => regions.map(optionOf)}
          onChange={(region) => onChange({ ...value, region })}
        />
      )}
    </>
  );
}
