import { useEffect, useState } from 'react';

import {
  addFixSample,
  EMPTY_FIX_SERIES,
  isSeriesComplete,
  type FixSeries,
} from '@/domain/positioning/fixAveraging';

import { useAppScope } from './useAppScope';

type AveragingState =
  | { status: 'idle' }
  | { status: 'averaging'; series: FixSeries }
  | { status: 'complete'; series: FixSeries; completedAt: string };

interface FixAveraging {
  state: AveragingState;
  startAveraging(): void;
  resetAveraging(): void;
}

/** Collects fixes, without the nudge, from `startAveraging` until the series is complete. */
export function useFixAveraging(): FixAveraging {
  const { positioning, services } = useAppScope();
  const [state, setState] = useState<AveragingState>({ status: 'idle' });
  const isAveraging = state.status === 'averaging';

  useEffect(() => {
    if (!isAveraging) return;
    let series = EMPTY_FIX_SERIES;
    return positioning.poseStore.subscribe(({ fix, groundPoint }) => {
      if (!fix || isSeriesComplete(series)) return;
      series = addFixSample(series, { fix, groundPoint });
      if (isSeriesComplete(series)) {
        const completedAt = new Date(services.clock.getTimeMs()).toISOString();
        setState({ status: 'complete', series, completedAt });
        services.system.playHaptic('impact');
      } else {
        setState({ status: 'averaging', series });
      }
    });
  }, [positioning, services, isAveraging]);

  return {
    state,
    startAveraging: () => setState({ status: 'averaging', series: EMPTY_FIX_SERIES }),
    resetAveraging: () => setState({ status: 'idle' }),
  };
}
