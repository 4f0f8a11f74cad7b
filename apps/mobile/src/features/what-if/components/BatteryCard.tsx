import type { WhatIf } from '@smart-meter/core/api/what-if';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { numberText } from '@/lib/figures';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Explanation } from '@/shared/components/Explanation';
import { batteriesFor, NO_QUOTE, smallestThatSavesMost } from '../batteries';
import { useWhatIf } from '../hooks/useWhatIf';
import { outcomeOf } from '../outcome';
import { BatteryRow } from './BatteryRow';
import { QuoteSheet } from './QuoteSheet';
import { Trial } from './Trial';

/** About as long as a home battery lasts. */
const LIFE_YEARS = 15;

export function BatteryCard({ meterId, actual }: { meterId: string; actual: WhatIf }) {
  const { t } = useTranslation('whatIf');
  const [quote, setQuote] = useState(NO_QUOTE);
  const [editing, setEditing] = useState(false);
  const trial = useWhatIf(meterId, { batteries: batteriesFor(actual, quote) });
  const savesNothing = trial.data?.batteries.every(({ saves }) => Number(saves) <= 0);
  const asksPrice = quote.costPerKWh === null && actual.isWholeYear && !savesNothing;

  function conclusionOf(result: WhatIf) {
    const [best] = [...result.batteries].sort(
      (one, other) => Number(other.saves) - Number(one.saves),
    );
    const quickest = quickestOf(result);
    if (!best || Number(best.saves) <= 0) return t('battery.savesNothing');
    if (!quickest?.paybackYears) {
      const enough = smallestThatSavesMost(result.batteries) ?? best;
      return t(enough === best ? 'battery.savesUpTo' : 'battery.enough', {
        ...outcomeOf(enough, result),
        size: numberText(enough.capacityKWh),
      });
    }
    return t(quickest.paybackYears > LIFE_YEARS ? 'battery.tooSlow' : 'battery.quickest', {
      size: numberText(quickest.capacityKWh),
      years: numberText(quickest.paybackYears, 1),
    });
  }

  return (
    <Card title={t('battery.title')} testID="what-if-battery">
      <Trial query={trial} height={300}>
        {(result) => (
          <>
            <AppText variant="strong">{conclusionOf(result)}</AppText>
            {result.batteries.map((battery) => (
              <BatteryRow
                key={battery.capacityKWh}
                battery={battery}
                result={result}
                isQuickest={battery === quickestOf(result)}
              />
            ))}
          </>
        )}
      </Trial>
      <Explanation>
        {[
          t('battery.method', { percent: numberText(quote.roundTripPercent) }),
          !actual.isWholeYear && t('battery.needsYear'),
        ]
          .filter(Boolean)
          .join(' ')}
      </Explanation>
      <Button
        compact
        variant="secondary"
        icon="create-outline"
        label={t(asksPrice ? 'battery.enterPrice' : 'battery.change')}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <QuoteSheet
          quote={quote}
          currency={actual.currency}
          onKeep={(entered) => {
            setQuote(entered);
            setEditing(false);
          }}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}

const quickestOf = ({ batteries }: WhatIf) =>
  batteries
    .filter(({ paybackYears }) => paybackYears !== null)
    .sort((one, other) => Number(one.paybackYears) - Number(other.paybackYears))[0];
