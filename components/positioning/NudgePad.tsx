import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LONG_PRESS_NUDGE_STEPS, NUDGE_STEPS, type NudgeAxis } from '@/domain/positioning/nudge';
import { useFontScale, useHasLargeText } from '@/hooks/useFontScale';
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

/** On a shorter screen, three rows of keys would hide most of the ground. */
const THREE_ROW_MIN_HEIGHT_PX = 740;
/** Larger captions do not fit between the keys. */
const THREE_ROW_MAX_FONT_SCALE = 1.2;

const LARGE_TEXT_ROWS = [
  ['west', 'north', 'south', 'east'],
  ['up', 'down', 'left', 'right'],
] as const;

interface NudgePadProps {
  onStep(axis: NudgeAxis, amount: number): void;
}

function PadCaption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="text-muted" className="w-14 text-center">
      {text}
    </Text>
  );
}

export function NudgePad({ onStep }: NudgePadProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const hasLargeText = useHasLargeText();
  const fontScale = useFontScale();
  const hasThreeRows =
    useWindowDimensions().height >= THREE_ROW_MIN_HEIGHT_PX &&
    fontScale <= THREE_ROW_MAX_FONT_SCALE;
  const longPressLength = formatLength(LONG_PRESS_NUDGE_STEPS.dEastM);

  function renderKey(name: keyof typeof KEYS, hasCaption = true): ReactElement {
    const { axis, sign, icon } = KEYS[name];
    return (
      <Touchable
        key={name}
        aria-label={t(`positioning.nudge.keys.${name}`)}
        onPress={() => onStep(axis, sign * NUDGE_STEPS[axis])}
        onLongPress={() => onStep(axis, sign * LONG_PRESS_NUDGE_STEPS[axis])}
        className={`min-h-14 min-w-14 items-center justify-center rounded-card bg-panel ${hasLargeText ? 'grow px-1' : ''}`}
      >
        <Icon name={icon} />
        {hasCaption && (
          <Text variant="captionBold" color="on-secondary" className="-mt-1">
            {t(`positioning.nudge.keyCaptions.${name}`)}
          </Text>
        )}
      </Touchable>
    );
  }

  if (hasLargeText) {
    return (
      <View className="gap-1">
        {LARGE_TEXT_ROWS.map((names) => (
          <View key={names[0]} className="flex-row gap-1">
            {names.map((name) => renderKey(name))}
          </View>
        ))}
      </View>
    );
  }
  if (!hasThreeRows) {
    return (
      <View className="w-full max-w-md flex-row items-center justify-between self-center">
        <View className="flex-row items-center gap-1">
          {renderKey('west')}
          <View className="gap-1">
            {renderKey('north')}
            {renderKey('south')}
          </View>
          {renderKey('east')}
        </View>
        <View className="gap-1">
          {renderKey('up')}
          {renderKey('down')}
        </View>
        <View className="gap-1">
          {renderKey('left')}
          {renderKey('right')}
        </View>
      </View>
    );
  }
  return (
    <View className="w-full max-w-md flex-row items-center justify-between self-center">
      <View className="items-center">
        {renderKey('north')}
        <View className="flex-row items-center gap-0.5">
          {renderKey('west')}
          <PadCaption text={t('positioning.nudge.longPressHint', { length: longPressLength })} />
          {renderKey('east')}
        </View>
        {renderKey('south')}
      </View>
      <View className="gap-2">
        {renderKey('up', false)}
        <PadCaption text={t('positioning.nudge.height')} />
        {renderKey('down', false)}
      </View>
      <View className="gap-2">
        {renderKey('left', false)}
        <PadCaption text={t('positioning.nudge.rotate')} />
        {renderKey('right', false)}
      </View>
    </View>
  );
}
