import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyRow } from '@/components/ui/PropertyRow';
import { StatRow, StatTile } from '@/components/ui/StatTile';
import type { AsBuiltCheck } from '@/domain/measurement/asBuiltCheck';
import { useFormatter } from '@/hooks/useSettings';
import { formatHeightOffset } from '@/lib/measurement/describeAssetChecks';
import { formatDirection } from '@/lib/measurement/formatMeasurement';

import { StatusCard, type StatusAppearance } from '../StatusCard';
import { DatumFootnote } from '../ToolNotices';

const VERDICT_APPEARANCES: Record<AsBuiltCheck['verdict'], StatusAppearance> = {
  within: { icon: 'checkmark-circle-outline', tone: 'positive' },
  outside: { icon: 'close-circle-outline', tone: 'danger' },
  inconclusive: { icon: 'help-circle-outline', tone: 'warning' },
};

export function AsBuiltResult({ check }: { check: AsBuiltCheck }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { verdict, offsetM, bearingDeg, accuracyM, height } = check;
  const tolerance = formatter.formatLength(check.toleranceM, 2);
  return (
    <>
      <StatusCard
        {...VERDICT_APPEARANCES[verdict]}
        title={t(`tools.asBuilt.verdict.${verdict}`)}
        message={t('tools.asBuilt.verdictDetail', { tolerance })}
      />
      <StatRow>
        <StatTile
          label={t('tools.asBuilt.offset')}
          value={formatter.formatDistance(offsetM, accuracyM)}
          detail={
            offsetM > accuracyM ? formatDirection(bearingDeg) : t('tools.asBuilt.withinAccuracy')
          }
        />
        <StatTile
          label={t('tools.record.accuracy')}
          value={formatter.formatAccuracy(accuracyM)}
          detail={t('tools.asBuilt.spreadDetail', {
            spread: formatter.formatLength(check.spreadM, 2),
          })}
        />
      </StatRow>
      {height && (
        <PropertyRow
          label={t('tools.asBuilt.height')}
          value={formatHeightOffset(height, formatter)}
        />
      )}
      <DatumFootnote allowanceM={check.datumAllowanceM} />
    </>
  );
}
