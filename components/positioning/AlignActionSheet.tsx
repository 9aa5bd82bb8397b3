import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Chip } from '@/components/ui/Chip';
import { Crosshair, CROSSHAIR_SHEET_HEIGHT_RATIO } from '@/components/ui/Crosshair';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getFeatureTitle } from '@/domain/attributes/describeFeature';
import type { NearestFeature } from '@/domain/layers/nearestFeatures';
import {
  alignByAiming,
  alignByStanding,
  computeMinAimDistanceM,
  type AlignmentResult,
} from '@/domain/positioning/alignToAsset';
import type { Nudge } from '@/domain/positioning/nudge';
import { useAppScope } from '@/hooks/useAppScope';
import { useFeedback } from '@/hooks/useFeedback';
import { useHasLargeText } from '@/hooks/useFontScale';
import { usePositionValue } from '@/hooks/usePosition';
import { useFormatter } from '@/hooks/useSettings';
import { describeAlignmentRefusal } from '@/lib/positioning/describeAlignmentRefusal';

interface AlignActionSheetProps {
  target: NearestFeature;
  nudge: Nudge;
  onAligned(nudge: Nudge): void;
  onChangeTarget(): void;
  onClose(): void;
}

export function AlignActionSheet({
  target,
  nudge,
  onAligned,
  onChangeTarget,
  onClose,
}: AlignActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services, positioning } = useAppScope();
  const { showToast } = useFeedback();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  // Without a fix, only the demo has a position, and that position is exact.
  const hAccM = usePositionValue(({ fix }) => fix?.hAccM ?? 0);
  const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

  function applyResult(result: AlignmentResult, successMessage: string): void {
    if (result.status !== 'aligned') {
      services.system.playHaptic('warning');
      setRefusalMessage(describeAlignmentRefusal(result, hAccM, formatter));
      return;
    }
    services.system.playHaptic('success');
    showToast({ message: successMessage, tone: 'success' });
    onAligned(result.nudge);
  }

  function setShift(): void {
    const result = alignByStanding(positioning.readPose(), nudge, target.nearestPoint);
    applyResult(result, t('positioning.align.shiftSet'));
  }

  function setRotation(): void {
    const result = alignByAiming(positioning.readPose(), nudge, target.nearestPoint, hAccM);
    applyResult(result, t('positioning.align.rotationSet'));
  }

  return (
    <>
      <Crosshair />
      <Sheet
        // With large text the sheet scrolls. A new key brings a refusal at its top into view.
        key={refusalMessage}
        title={
          <>
            {!hasLargeText && (
              <Text variant="label" color="heading" numberOfLines={1}>
                {target.layer.name}
              </Text>
            )}
            <Text role="heading" variant="heading" numberOfLines={1}>
              {getFeatureTitle(target.layer, target.feature, formatter.locale)}
            </Text>
          </>
        }
        onClose={onClose}
        footer={
          <>
            <Button
              label={t(hasLargeText ? 'positioning.align.briefStand' : 'positioning.align.stand')}
              accessibilityLabel={t('positioning.align.stand')}
              onPress={setShift}
              className="shrink grow"
            />
            <Button
              label={t(hasLargeText ? 'positioning.align.briefAim' : 'positioning.align.aim')}
              accessibilityLabel={t('positioning.align.aim')}
              onPress={setRotation}
              className="shrink grow"
            />
          </>
        }
        maxHeightRatio={CROSSHAIR_SHEET_HEIGHT_RATIO}
        headerAction={
          <Chip
            label={t('positioning.align.change')}
            accessibilityLabel={t('positioning.align.changeLabel')}
            onPress={onChangeTarget}
          />
        }
      >
        {refusalMessage === null ? (
          <Caption>
            {t('positioning.align.instructions', {
              distance: formatter.formatLength(computeMinAimDistanceM(hAccM), 0),
            })}
          </Caption>
        ) : (
          <Banner message={refusalMessage} />
        )}
      </Sheet>
    </>
  );
}
