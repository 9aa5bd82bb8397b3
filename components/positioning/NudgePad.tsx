import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LONG_PRESS_NUDGE_STEPS, NUDGE_STEPS, type NudgeAxis } from '@/domain/positioning/nudge';
import { useFormatter } from '@/hooks/useSettings';

const KEYS = {
  north: { axis: 'dNorthM', sign: 1, icon: 'chevron-up' },
  south: { axis: 'dNorthM', sign: -1, icon: 'chevron-down' },
  east: { axis: 'dEastM', sign: 1, icon: 'chevron-forward' },
  west: { axis: 'dEastM', sign: -1, icon: 'chevron-back' },
  up: { axis: 'dUpM', sign: 1, icon: 'arrow-up' },
  down: { axis: 'dUpM', sign: -1, icon: 'arrow-down' },
  left: { axis: 'rotDeg', sign: -1, icon: 'arrow-undo-outline' },
  right: { axis: 'rotDeg', sign: 1, icon: 'arrow-redo-outline' },
} satisfies Record<string, { axis: NudgeAxis; sign: number; icon: IconName }>;

/** The pad is five keys wide, so its captions cannot grow as far as other text. */
const MAX_CAPTION_SCALE = 1.2;

interface NudgePadProps {
  onStep(axis: NudgeAxis, amount: number): void;
}

function PadCaption({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="text-muted"
      maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      className="w-14 text-center"
    >
      {text}
    </Text>
  );
}

export function NudgePad({ onStep }: NudgePadProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const longPressLength = formatLength(LONG_PRESS_NUDGE_STEPS.dEastM);

  function renderKey(name: keyof typeof KEYS, letter?: string): ReactElement {
    const { axis, sign, icon } = KEYS[name];
    return (
      <Touchable
        aria-label={t(`positioning.nudge.keys.${name}`)}
        onPress={() => onStep(axis, sign * NUDGE_STEPS[axis])}
        onLongPress={() => onStep(axis, sign * LONG_PRESS_NUDGE_STEPS[axis])}
        className="h-14 w-14 items-center justify-center rounded-card bg-panel"
      >
        <Icon name={icon} />
        {letter !== undefined && (
          <Text
            variant="monoBold"
            color="on-secondary"
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
            className="-mt-1"
          >
            {letter}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View className="flex-row items-center justify-between">
      <View className="items-center">
        {renderKey('north', t('positioning.nudge.letters.north'))}
        <View className="flex-row items-center gap-0.5">
          {renderKey('west', t('positioning.nudge.letters.west'))}
          <PadCaption text={t('positioning.nudge.longPressHint', { length: longPressLength })} />
          {renderKey('east', t('positioning.nudge.letters.east'))}
        </View>
        {renderKey('south', t('positioning.nudge.letters.south'))}
      </View>
      <View className="gap-2">
        {renderKey('up')}
        <PadCaption text={t('positioning.nudge.height')} />
        {renderKey('down')}
      </View>
      <View className="gap-2">
        {renderKey('left')}
        <PadCaption text={t('positioning.nudge.rotate')} />
        {renderKey('right')}
      </View>
    </View>
  );
}
