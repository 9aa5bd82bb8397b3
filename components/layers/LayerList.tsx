import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { MapLayer } from '@/domain/layers/mapLayer';

import { LayerControls } from './LayerControls';
import { LayerStateRow } from './LayerStateRow';
import { LayerStatusBadge } from './LayerStatusBadge';

interface LayerListProps {
  layers: MapLayer[];
  onOpenSettings(layerId: string): void;
  onRetry(): void;
}

/** The layer cards of Map Detail, with the topmost layer first. */
export function LayerList({ layers, onOpenSettings, onRetry }: LayerListProps): ReactElement {
  const { t } = useTranslation();

  function renderStatus({ name, status }: MapLayer): ReactElement | null {
    if (status === 'available') return null;
    if (status !== 'failed') {
      return <LayerStatusBadge status={status} className="ml-11 mt-1 self-start" />;
    }
    return <LayerStateRow layerName={name} state={{ status, fetchedAt: null }} onRetry={onRetry} />;
  }

  return (
    <Section title={t('layers.title')}>
      {layers.length === 0 && <Banner message={t('layers.none')} />}
      {[...layers].reverse().map((layer) => (
        <Card key={layer.id}>
          <LayerControls
            layer={layer}
            status={renderStatus(layer)}
            onOpenSettings={() => onOpenSettings(layer.id)}
          />
        </Card>
      ))}
    </Section>
  );
}
